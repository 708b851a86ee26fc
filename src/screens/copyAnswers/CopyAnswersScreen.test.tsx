import { screen } from '@testing-library/react-native';

import { BENCH_CONTENT } from '../../../dev/samples/contents';
import { openSection, pressButton } from '../../../test/support/app';
import { EXPORTED_SEED } from '../../../test/support/export';

async function openCopyAnswers() {
  const services = await openSection('Next steps', EXPORTED_SEED);
  await pressButton(/^Copy your answers/);
  return services;
}

test('a row copies its value without the label', async () => {
  const { clipboard } = await openCopyAnswers();

  await pressButton(/^Copy Plaque wording/);

  expect(clipboard.copyText).toHaveBeenCalledWith(BENCH_CONTENT.dedication.plaqueLines.join('\n'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('Copy all copies every answer with its label', async () => {
  const { clipboard } = await openCopyAnswers();

  await pressButton('Copy all');

  expect(clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^Request type: Bench\n.*Phone: 416-555-0142\n.*Date signed: /s),
  );
});

test.each([
  [/^Copy Phone/, 'Not copied'],
  ['Copy all', 'Your answers weren’t copied. Try again.'],
])('a clipboard failure after %s is reported', async (buttonName, expectedMessage) => {
  const { clipboard } = await openCopyAnswers();
  clipboard.copyText.mockRejectedValueOnce(new Error('Injected'));

  await pressButton(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
