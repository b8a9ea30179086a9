import { foldText } from "@/lib/formatting";

import { buildMarkup, type Markup } from "./markup";
import { PAGE_MARGIN_POINTS } from "./page";

const STYLE_SHEET: Markup = {
  html: `
    @page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
    body { margin: 0; font: 11pt/1.45 Helvetica, Arial, sans-serif; color: #111; overflow-wrap: anywhere; }
    section + section { page-break-before: always; }
    p { margin: 0 0 10pt; white-space: pre-line; }
    h1 { margin: 0 0 6pt; font-size: 16pt; }
    h2 { margin: 16pt 0 6pt; font-size: 11pt; page-break-after: avoid; }
    ul { margin: 0; }
    table { width: 99.5%; border-collapse: collapse; table-layout: fixed; font-size: 10pt; }
    tr { page-break-inside: avoid; }
    td { padding: 4pt 6pt; border: 0.5pt solid #999; vertical-align: top; white-space: pre-line; }
    .box-code { width: 10%; font-weight: bold; }
    .note { color: #555; font-size: 9pt; }
    .recipient, .signature { margin: 20pt 0 20pt 52%; }
    .signature { min-height: 70pt; page-break-inside: avoid; }
    .statement-title { margin: 40pt 0 30pt; text-align: center; }
    /* Sized by the page's width, since print engines disagree on lengths and viewport units. */
    .photo { position: relative; padding-top: 138%; overflow: hidden; }
    .photo img, .watermark { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
    .photo img { object-fit: contain; object-position: top; }
    .watermark { display: flex; flex-direction: column; justify-content: space-around; }
    .watermark p { transform: rotate(-20deg); text-align: center; font-size: 15pt; font-weight: bold; color: rgba(170, 30, 30, 0.35); }
  `,
};

export function buildPdfDocument(title: string, body: Markup[]): { name: string; html: string } {
  const fileStem =
    foldText(title)
      .match(/[a-z0-9]+/g)
      ?.join("-") ?? "pasapas";
  const { html } = buildMarkup`<!doctype html>
    <html lang="fr">
      <head><meta charset="utf-8"><title>${title}</title><style>${STYLE_SHEET}</style></head>
      <body>${body}</body>
    </html>`;
  return { name: `${fileStem}.pdf`, html };
}
