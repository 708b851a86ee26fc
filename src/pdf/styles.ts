import { lightColors } from '@/constants/colors';

const { primary, signatureStroke, text, textSecondary, outline } = lightColors;

// iOS applies `@page` margins only in some versions and omits backgrounds, so the body is padded
// and every shape is a border. An ordinary request uses at most 85% of the page, because iOS
// prints larger than Chromium.
export const PDF_STYLES = `
@page { size: letter; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body {
  padding: 36pt 44pt;
  box-decoration-break: clone;
  color: ${text};
  font: 10.5pt/1.25 'Helvetica Neue', Helvetica, Roboto, Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: anywhere;
}
h1, .wording { font-family: Georgia, 'Noto Serif', serif; }
h1 { font-size: 20pt; }
h2 { padding: 11pt 0 4pt; color: ${primary}; font-size: 10.5pt; break-after: avoid; }
.subtitle, .label, .empty, footer { color: ${textSecondary}; }
.subtitle { font-size: 9.5pt; }
.row, section:last-child { break-inside: avoid; }

.row { display: table; width: 100%; margin-top: -1px; table-layout: fixed; border-collapse: collapse; }
.cell { display: table-cell; padding: 3pt 6pt 4pt; border: 1px solid ${outline}; vertical-align: top; }
.label { font-size: 8pt; }
.line { min-height: 1.25em; text-align: left; white-space: pre-wrap; }
.wording { padding-bottom: 6pt; font-size: 13pt; }
.wording .line { text-align: center; }

.option { margin-right: 22pt; }
.option.selected { font-weight: bold; }
.checkbox {
  display: inline-block;
  width: 11pt;
  height: 11pt;
  margin-right: 5pt;
  border: 1px solid;
  font-size: 8.5pt;
  line-height: 10pt;
  text-align: center;
  vertical-align: top;
}

.signature img, .signature svg {
  display: block;
  width: 100%;
  height: 48pt;
  color: ${signatureStroke};
  object-fit: contain;
  object-position: left;
}
footer { padding-top: 10pt; font-size: 8pt; }
`;
