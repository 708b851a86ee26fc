export const SIGNATURE_STATES = {};
