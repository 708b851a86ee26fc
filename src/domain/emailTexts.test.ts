import { BENCH_CONTENT, TREE_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { createCoverEmail, createFollowUpEmail } from './emailTexts';

function createRequestFor(honoreeName, content = BENCH_CONTENT) {
  return createSignedRequest({ ...content, dedication: { ...content.dedication, honoreeName } });
}

test('the cover message names the request and ends with the applicant’s details', () => {
  const { body } = createCoverEmail(createRequestFor('Margaret Reyes'));

  expect(body).toContain('a commemorative bench in Riverdale Park East, for Margaret Reyes.\n');
  expect(body).toMatch(/Thank you,\nAna Reyes\n416-555-0142\nana@example\.com$/);
});

test('a tree without an honoree reads as a whole sentence', () => {
  const { subject, body } = createCoverEmail(createRequestFor('', TREE_CONTENT));

  expect(subject).toBe('Commemorative tree request');
  expect(body).toContain('I would like to request a commemorative tree in Thomson Memorial Park.');
});

test('a name that ends with a full stop gets no second one', () => {
  expect(createCoverEmail(createRequestFor('Leo Jr.')).body).toContain('for Leo Jr.\n');
});

test('a line break pasted into the name does not reach the subject', () => {
  const { subject } = createCoverEmail(createRequestFor('Ann\r\nLee'));

  expect(subject).toBe('Commemorative bench request for Ann Lee');
});

test('the follow-up names the sent date', () => {
  const { body } = createFollowUpEmail(createRequestFor('Margaret Reyes'), '2027-01-10');

  expect(body).toContain('On January 10, 2027, I sent a request for a commemorative bench');
});
