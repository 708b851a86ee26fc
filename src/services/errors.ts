export class StorageFullError extends Error {
  constructor(options?: ErrorOptions) {
    super('Write failed: the device has no free disk space', options);
    this.name = 'StorageFullError';
  }
}

export class PostalLookupError extends Error {
  constructor(readonly code: 'NOT_FOUND' | 'UNAVAILABLE') {
    super(`Postal area lookup failed with code ${code}`);
    this.name = 'PostalLookupError';
  }
}
