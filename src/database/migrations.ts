/** Entry N upgrades `PRAGMA user_version` from N to N + 1. Never edit a released entry. */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE requests (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    type TEXT NOT NULL,
    status TEXT NOT NULL,
    first_park_id TEXT,
    first_park_name TEXT,
    first_park_address TEXT,
    first_preferred_location TEXT,
    second_park_id TEXT,
    second_park_name TEXT,
    second_park_address TEXT,
    second_preferred_location TEXT,
    signature_stale_reason TEXT,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    exported_at TEXT,
    pdf_path TEXT,
    is_pdf_outdated INTEGER NOT NULL,
    submitted_at TEXT
  ) STRICT;

  CREATE TABLE applicants (
    request_id TEXT PRIMARY KEY REFERENCES requests (id) ON DELETE CASCADE,
    first_name TEXT NOT NULL,
    last_name TEXT NOT NULL,
    street TEXT NOT NULL,
    unit TEXT NOT NULL,
    city TEXT NOT NULL,
    province TEXT NOT NULL,
    postal_code TEXT NOT NULL,
    phone TEXT NOT NULL,
    email TEXT NOT NULL,
    relationship TEXT NOT NULL,
    contact_method TEXT NOT NULL
  ) STRICT;

  CREATE TABLE dedications (
    request_id TEXT PRIMARY KEY REFERENCES requests (id) ON DELETE CASCADE,
    honoree_name TEXT NOT NULL,
    occasion TEXT,
    plaque_lines_json TEXT NOT NULL,
    notes TEXT NOT NULL,
    tree_species TEXT NOT NULL,
    is_certificate_requested INTEGER NOT NULL,
    is_tax_receipt_requested INTEGER NOT NULL
  ) STRICT;

  -- strokes_json is last so that reading the other columns skips its overflow pages.
  CREATE TABLE signatures (
    request_id TEXT PRIMARY KEY REFERENCES requests (id) ON DELETE CASCADE,
    png_path TEXT,
    signed_at TEXT NOT NULL,
    strokes_json TEXT NOT NULL
  ) STRICT;

  -- One row for each ticked manual item. Automatic items are derived from the request.
  CREATE TABLE checklist_items (
    request_id TEXT NOT NULL REFERENCES requests (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    done_at TEXT NOT NULL,
    PRIMARY KEY (request_id, key)
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    last_postal_code TEXT,
    disclaimer_acknowledged INTEGER NOT NULL
  ) STRICT;
  `,
];
