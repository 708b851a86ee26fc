import escapeHtml from 'escape-html';

import { getAnswerSections, type AnswerSection } from '@/domain/answers';
import { getDocumentHeading, getDocumentTitle } from '@/domain/documentTitle';
import type { CommemorativeRequest } from '@/domain/request';
import { SECTION_TITLES } from '@/domain/sections';
import type { Stroke } from '@/domain/signature';
import { createSignatureSvg } from '@/domain/signatureImage';

import { createAnswerCell, renderRow, renderTypeOptions, type Cell } from './formCells';
import { PDF_STYLES } from './styles';

export type SignatureImage = { pngBase64: string } | { strokes: Stroke[] };

const FOOTER_TEXT =
  'Prepared with Heartwood, an independent tool that is not affiliated with or endorsed by the City of Toronto. This is not the City’s own form.';

function createSignatureCell(image: SignatureImage): Cell {
  const imageHtml =
    'strokes' in image
      ? createSignatureSvg(image.strokes)
      : `<img src="data:image/png;base64,${escapeHtml(image.pngBase64)}" alt="Signature">`;
  const contentHtml = `<div class="signature">${imageHtml}</div>`;
  return { label: 'Applicant’s signature', contentHtml };
}

/** Returns a self-contained Letter document: no script, no web font and no external resource. */
export function createRequestHtml(request: CommemorativeRequest, image: SignatureImage): string {
  function renderSectionBody({ section, rows }: AnswerSection): string {
    if (section === 'type') return renderTypeOptions(request.type);
    if (section === 'signature') {
      const row = renderRow([createSignatureCell(image), ...rows.flat().map(createAnswerCell)]);
      // Inside the last section, the footer can never be alone on a page.
      return `${row}<footer>${FOOTER_TEXT}</footer>`;
    }
    return rows.map((row) => renderRow(row.map(createAnswerCell))).join('');
  }

  const sections = getAnswerSections(request).map((answerSection, index) => {
    const heading = `<h2>${index + 1}. ${SECTION_TITLES[answerSection.section]}</h2>`;
    return `<section>${heading}${renderSectionBody(answerSection)}</section>`;
  });

  return `<!doctype html>
<html lang="en-CA">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(getDocumentTitle(request))}</title>
<style>${PDF_STYLES}</style>
</head>
<body>
<h1>${getDocumentHeading(request.type)}</h1>
<p class="subtitle">For the City of Toronto’s commemorative program</p>
${sections.join('\n')}
</body>
</html>`;
}
