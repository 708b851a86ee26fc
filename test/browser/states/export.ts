export const EXPORT_STATES = {};
