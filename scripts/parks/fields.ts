import { number, string } from 'yup';

const COORDINATE_DECIMALS = 5;

/** Text with single spaces and straight apostrophes. The City writes a missing value as `None`. */
export const textField = string()
  .transform((text: string | null) => {
    const cleanText = text?.replace(/\s+/g, ' ').replaceAll('’', "'").trim().normalize('NFC');
    return cleanText === 'None' ? '' : cleanText;
  })
  .matches(/^\P{Cc}*$/u, '${path} must not contain control characters');

/** Accepts the City's location id (`343`) or a park id (`p-0343`), and yields the park id. */
export const parkIdField = textField
  .transform((text: string | undefined) =>
    text?.replace(/^(?:p-)?0*(\d+)$/i, (_, digits: string) => `p-${digits.padStart(4, '0')}`),
  )
  .required()
  .matches(/^p-\d+$/, '${path} must be a location id such as 343 or p-0343; found "${value}"');

function createDegreesField(min: number, max: number) {
  const message = `\${path} must be WGS84 degrees in Toronto, ${min} to ${max}; found \${originalValue}`;
  return number()
    .transform((degrees: number | null) => degrees && Number(degrees.toFixed(COORDINATE_DECIMALS)))
    .typeError(message)
    .required()
    .min(min, message)
    .max(max, message);
}

export const latitudeField = createDegreesField(43.5, 43.9);
export const longitudeField = createDegreesField(-79.7, -79.1);
