export const PARKS_STATES = {};
