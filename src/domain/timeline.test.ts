import { getTimeline } from './timeline';

const WAIT_WEEKS = { receipt: 2, answer: 12 };

test('an unsent request shows the waits and no current step', () => {
  const steps = getTimeline(null, '2027-01-10', WAIT_WEEKS);

  expect(steps[0].detail).toBe('By e-mail, within 2 weeks');
  expect(steps[1].detail).toBe('Within 12 weeks of its arrival');
  expect(steps.filter(({ isCurrent }) => isCurrent)).toEqual([]);
});

test('due dates cross the end of a year and a clock change', () => {
  const [receipt, answer] = getTimeline('2026-12-25', '2026-12-25', WAIT_WEEKS);

  expect(receipt.detail).toBe('Expected by January 8, 2027');
  expect(answer.detail).toBe('Expected by about March 19, 2027');
});

test.each([
  ['2027-01-24', 0],
  ['2027-01-25', 1],
  ['2028-01-01', 1],
])('on %s, the current step of a request sent on January 10 has index %i', (today, index) => {
  const steps = getTimeline('2027-01-10', today, WAIT_WEEKS);

  expect(steps.filter(({ isCurrent }) => isCurrent)).toEqual([steps[index]]);
});

test('a due date that has passed suggests a follow-up', () => {
  const [, answer] = getTimeline('2027-01-10', '2027-04-05', WAIT_WEEKS);

  expect(answer.detail).toBe(
    'Was expected by about April 4, 2027. If you haven’t heard, follow up.',
  );
});
