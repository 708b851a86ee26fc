/**
 * Reads the PDF in `bytes`. `text` joins all pages, with one space for each run of white space.
 * Each of `pages` has its `text`, its size in points, and its text `items` with their positions
 * from the top left corner.
 */
export async function readPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber)));
  }
  const { info } = await pdf.getMetadata();
  await pdf.destroy();
  const text = pages.map((page) => page.text).join(' ');
  return { pageCount: pages.length, title: info.Title, text, pages };
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const text = items.map(({ str, hasEOL }) => (hasEOL ? `${str} ` : str)).join('');
  return {
    width,
    height,
    text: text.replace(/\s+/g, ' ').trim(),
    items: items
      .filter(({ str }) => str.trim() !== '')
      .map(({ str, width: itemWidth, transform: [, , , , x, y] }) => ({
        text: str,
        left: x,
        right: x + itemWidth,
        baseline: height - y,
      })),
  };
}
