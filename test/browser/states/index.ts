import { EXPORT_STATES } from './export';
import { FORMS_STATES } from './forms';
import { PARKS_STATES } from './parks';
import { REQUESTS_STATES } from './requests';
import { SIGNATURE_STATES } from './signature';

/** Maps the name of each screen state to a function that takes a new page to that state. */
export const SCREEN_STATES = {
  ...REQUESTS_STATES,
  ...PARKS_STATES,
  ...FORMS_STATES,
  ...SIGNATURE_STATES,
  ...EXPORT_STATES,
};
