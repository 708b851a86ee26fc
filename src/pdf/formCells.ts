import escapeHtml from 'escape-html';

import type { Answer } from '@/domain/answers';
import { REQUEST_TYPE_LABELS } from '@/domain/labels';
import { REQUEST_TYPES, type RequestType } from '@/domain/request';

export interface Cell {
  label: string;
  contentHtml: string;
  widthRatio?: number;
}

/** Each line takes its own direction, so right-to-left text cannot reorder its neighbours. */
function renderValue({ value, isPlaqueWording }: Answer): string {
  if (value === '') return '<p class="empty">None</p>';
  const lines = value
    .split('\n')
    .map((line) => `<p class="line" dir="auto">${escapeHtml(line)}</p>`);
  return isPlaqueWording ? `<div class="wording">${lines.join('')}</div>` : lines.join('');
}

export function createAnswerCell(answer: Answer): Cell {
  return { label: answer.label, contentHtml: renderValue(answer), widthRatio: answer.widthRatio };
}

export function renderRow(cells: Cell[]): string {
  const totalRatio = cells.reduce((sum, { widthRatio = 1 }) => sum + widthRatio, 0);
  const cellsHtml = cells.map(
    ({ label, contentHtml, widthRatio = 1 }) =>
      `<div class="cell" style="width: ${(100 * widthRatio) / totalRatio}%">` +
      `<p class="label">${escapeHtml(label)}</p>${contentHtml}</div>`,
  );
  return `<div class="row">${cellsHtml.join('')}</div>`;
}

export function renderTypeOptions(selectedType: RequestType): string {
  const options = REQUEST_TYPES.map((type) => {
    const [className, mark] = type === selectedType ? ['option selected', 'X'] : ['option', ''];
    return `<span class="${className}"><span class="checkbox">${mark}</span>${REQUEST_TYPE_LABELS[type]}</span>`;
  });
  return `<p>${options.join(' ')}</p>`;
}
