export const FORMS_STATES = {};
