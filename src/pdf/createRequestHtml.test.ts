import { BENCH_CONTENT } from '../../dev/samples/contents';
import { createSignedRequest } from '../../dev/samples/signedRequest';
import { SAMPLE_STROKES } from '../../dev/samples/strokes';
import { MARKUP_CONTENT } from '../../test/support/pdfContents';
import { createRequestHtml } from './createRequestHtml';

function createHtml(content) {
  return createRequestHtml(createSignedRequest(content), { strokes: SAMPLE_STROKES });
}

test('markup in any field is escaped', () => {
  const html = createHtml(MARKUP_CONTENT);

  expect(html).not.toContain('<script>');
  expect(html).toContain('&lt;script&gt;&amp;amp;&quot;&#39;');
});

test('the document refers to no external resource', () => {
  expect(createHtml(BENCH_CONTENT)).not.toMatch(/src=|href=|url\(|@import/);
});

test('the private label is not printed', () => {
  expect(createHtml({ ...BENCH_CONTENT, label: 'Ask Leo first' })).not.toContain('Ask Leo first');
});
