import * as fc from 'fast-check';

import { BENCH_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { getPdfFileName } from './fileName';

function getFileName(honoreeName, type = 'bench') {
  const dedication = { ...BENCH_CONTENT.dedication, honoreeName };
  return getPdfFileName(createSignedRequest({ ...BENCH_CONTENT, type, dedication }));
}

test.each([
  ['Margaret Reyes', 'Bench-request-Margaret-Reyes.pdf'],
  ['Inês da Conceição', 'Bench-request-Ines-da-Conceicao.pdf'],
  ['Łukasz Sørensen', 'Bench-request-Lukasz-Sorensen.pdf'],
  ['Nguyễn Đức', 'Bench-request-Nguyen-Duc.pdf'],
  ['Clara O’Sample', 'Bench-request-Clara-OSample.pdf'],
  ['../Ann 100%', 'Bench-request-Ann-100.pdf'],
  ['陳美玲 Mei', 'Bench-request-Mei.pdf'],
  ['陳美玲 1938', 'Bench-request-Riverdale-Park-East.pdf'],
  ['', 'Bench-request-Riverdale-Park-East.pdf'],
])('the honoree "%s" gives %s', (honoreeName, expectedName) => {
  expect(getFileName(honoreeName)).toBe(expectedName);
});

test('the name starts with the type', () => {
  expect(getFileName('Leo', 'bench_plaque')).toBe('Bench-plaque-request-Leo.pdf');
});

test('any honoree gives a short ASCII name', () => {
  const names = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ minLength: 150 }));
  fc.assert(
    fc.property(names, (honoreeName) => {
      const fileName = getFileName(honoreeName);
      expect(fileName).toMatch(/^Bench-request(-[A-Za-z0-9]+)+\.pdf$/);
      expect(fileName.length).toBeLessThanOrEqual(84);
    }),
    { seed: 1 },
  );
});
