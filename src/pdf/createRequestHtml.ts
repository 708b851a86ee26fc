import escapeHtml from 'escape-html';

import { getPrintedContent } from '@/domain/printedContent';
import type { CommemorativeRequest } from '@/domain/request';
import type { Stroke } from '@/domain/signature';
import { createSignatureSvg } from '@/domain/signatureImage';

export type SignatureImage = { pngBase64: string } | { strokes: Stroke[] };

export function createRequestHtml(request: CommemorativeRequest, image: SignatureImage): string {
  const { parkChoices, applicant, dedication } = getPrintedContent(request);
  const values = [parkChoices.first, parkChoices.second, applicant, dedication]
    .flatMap((section) => Object.values(section ?? {}).flat())
    .map((value) => `<p>${escapeHtml(String(value))}</p>`);
  const signature =
    'strokes' in image
      ? createSignatureSvg(image.strokes)
      : `<img src="data:image/png;base64,${escapeHtml(image.pngBase64)}" alt="Signature">`;
  return `<!doctype html><html lang="en-CA"><meta charset="utf-8">${values.join('')}${signature}</html>`;
}
