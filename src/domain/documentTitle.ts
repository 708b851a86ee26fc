import { getTypeNoun } from './labels';
import type { CommemorativeRequest, RequestType } from './request';
import { joinPresent, normalizeText } from './text';

export function getDocumentHeading(type: RequestType): string {
  return `Commemorative ${getTypeNoun(type)} request`;
}

/** One line, for the PDF's title and an e-mail's subject. It omits the label, which is private. */
export function getDocumentTitle({ type, dedication }: CommemorativeRequest): string {
  const honoreeName = normalizeText(dedication.honoreeName).replace(/\s+/g, ' ');
  return joinPresent([getDocumentHeading(type), honoreeName], ' for ');
}
