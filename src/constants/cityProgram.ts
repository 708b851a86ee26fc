// Facts from the City of Toronto's page at CITY_PROGRAM_URL. Add none that the page does not state.

export const CITY_PROGRAM_URL =
  'https://www.toronto.ca/city-government/awards-tributes/tributes/commemorative-items-in-parks/';

/** From an older version of the page, so the app asks the user to confirm it. */
export const CITY_PROGRAM_EMAIL = 'commemorativeprogram@toronto.ca';

export const RECEIPT_WAIT_WEEKS = 2;
/** Counted from the day the City receives the application. */
export const ANSWER_WAIT_WEEKS = 12;

/** The plaque measures 16 × 10 cm. */
export const PLAQUE_ASPECT_RATIO = 16 / 10;

/** A third party's partial copy of the City's list: offer these as suggestions only. */
export const TREE_SPECIES_SUGGESTIONS = [
  'Sugar Maple',
  'Black Maple',
  'Red Oak',
  'Tulip Tree',
  'Serviceberry',
  'Skyline Honey Locust',
];

export const INDEPENDENCE_STATEMENT =
  'Heartwood is independent. It is not affiliated with or endorsed by the City of Toronto.';
export const FINAL_SAY_STATEMENT =
  'City staff make every final decision on availability, approval, fees, wording, timing and installation.';
export const PARK_ROOM_STATEMENT = 'The City confirms whether a park has room.';
