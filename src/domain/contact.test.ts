import { parseEmailAddress, parsePhoneNumber, parsePostalCode } from './contact';

describe('parsePostalCode', () => {
  test.each([
    'm5v2t6',
    'm5v-2t6',
    ' M5V  2T6 ',
    'M5V\u00A02T6',
    'M5V–2T6',
    '\u200EM5V 2T6',
    'Ｍ５Ｖ２Ｔ６',
  ])('formats %j as M5V 2T6', (text) => expect(parsePostalCode(text)).toBe('M5V 2T6'));

  test.each(['12345', '', 'M5V', 'M5V 2T66', 'MSV 2T6'])('rejects %j', (text) =>
    expect(parsePostalCode(text)).toBeNull(),
  );
});

describe('parsePhoneNumber', () => {
  test.each([
    '4165550142',
    '+1 (416) 555-0142',
    '416.555.0142',
    '1-416-555-0142',
    '\u202A416 555‑0142\u202C',
  ])('formats %j as 416-555-0142', (text) => expect(parsePhoneNumber(text)).toBe('416-555-0142'));

  test.each(['555-0142', '2 416 555 0142', '416-555-0142 ext. 12', '+1 416 555 014', ''])(
    'rejects %j',
    (text) => expect(parsePhoneNumber(text)).toBeNull(),
  );
});

describe('parseEmailAddress', () => {
  test.each(['ana+bench@example.com', "o'sample@mail.example.co.uk", 'Ana.Reyes@Example.com'])(
    'accepts %s',
    (text) => expect(parseEmailAddress(text)).toBe(text),
  );

  test('trims surrounding spaces', () => {
    expect(parseEmailAddress(' ana@example.com\n')).toBe('ana@example.com');
  });

  test('straightens a curly apostrophe', () => {
    expect(parseEmailAddress('o’sample@example.com')).toBe("o'sample@example.com");
  });

  test.each([
    'ana',
    'ana@example',
    'ana@@example.com',
    'ana reyes@example.com',
    'ana@example,com',
    'ana@example..com',
  ])('rejects %s', (text) => expect(parseEmailAddress(text)).toBeNull());
});
