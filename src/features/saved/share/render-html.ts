import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import type { DocumentEntry, DocumentLine, SharedDocument } from './shared-document';

const STYLE_SHEET = `
@page { margin: 15mm; }
body { margin: 0; color: #000; font: 18pt/1.35 Helvetica, Arial, sans-serif; overflow-wrap: break-word; }
h1 { margin: 0; font-size: 30pt; }
h2 { margin: 22pt 0 10pt; font-size: 22pt; break-after: avoid; }
h3 { margin: 0 0 6pt; font-size: 22pt; line-height: 1.2; }
article { margin-bottom: 12pt; padding: 12pt 14pt; border: 1.5pt solid; border-radius: 8pt; break-inside: avoid; }
p { margin: 3pt 0; white-space: pre-line; }
strong { font-size: 24pt; }
`;

export function renderHtml(
  { groups, footer }: SharedDocument,
  { title, language }: { title: string; language: string },
): string {
  const sections = groups.map(
    (group) => `<h2>${encodeText(group.title)}</h2>${group.entries.map(renderEntry).join('')}`,
  );

  return `<!DOCTYPE html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${encodeText(title)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${encodeText(title)}</h1>
${sections.join('\n')}
<p>${encodeText(footer)}</p>
</body>
</html>`;
}

function renderEntry({ name, lines }: DocumentEntry): string {
  return `<article><h3>${encodeText(name)}</h3>${lines.map(renderLine).join('')}</article>`;
}

function renderLine({ label, value, isEmphasized }: DocumentLine): string {
  const labelHtml = label ? `${encodeText(label)}: ` : '';
  const valueHtml = isEmphasized ? `<strong>${encodeText(value)}</strong>` : encodeText(value);
  return `<p>${labelHtml}${valueHtml}</p>`;
}

/** The result is safe as element content, not as an attribute value. */
function encodeText(text: string): string {
  return insertNoBreakSpaces(text).replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}
