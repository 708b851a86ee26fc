import { Directory, Paths } from 'expo-file-system';

// These are resolved at run time because the iOS container path changes when the app is updated.

/** The root of every `FileStorage` path. */
export function getDataDirectory(): Directory {
  return new Directory(Paths.document, 'data');
}

/** expo-sqlite's default directory. */
export function getDatabaseDirectory(): Directory {
  return new Directory(Paths.document, 'SQLite');
}

/** Where expo-print writes. Android also leaves a file here when printing fails. */
export function getPrintDirectory(): Directory {
  return new Directory(Paths.cache, 'Print');
}

/** Holds the copy of a PDF that the viewer displays. */
export function getViewerDirectory(): Directory {
  return new Directory(Paths.cache, 'Viewer');
}

export function ensureDirectory(directory: Directory): void {
  directory.create({ idempotent: true, intermediates: true });
}

export function deleteIfPresent(entry: Pick<Directory, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
