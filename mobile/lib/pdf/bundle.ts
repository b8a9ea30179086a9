import { formatNumericDate } from "@/lib/formatting";
import type { Letter } from "@/lib/letters/composeLetter";

import { buildMarkup, type Markup } from "./markup";
import { buildPdfDocument } from "./pdfDocument";

// The bundle is read by a French office, so its fixed wording is French in both interface languages.

const WATERMARK_LINE_COUNT = 6;

export type Enclosure = { officialName: string; photoDataUrls: string[] };

type Bundle = {
  title: string;
  letter: Letter | null;
  enclosures: Enclosure[];
  watermarkRecipient: string | null;
  today: string;
};

function buildLetterPage(letter: Letter, enclosures: Enclosure[]): Markup {
  const heading = letter.isStatement
    ? buildMarkup`<h1 class="statement-title">${letter.subject.french}</h1>`
    : buildMarkup`
      <p>${letter.sender}</p>
      <div class="recipient"><p>${letter.recipient}</p><p>${letter.dateline}</p></div>
      <p><strong>Objet&nbsp;: ${letter.subject.french}</strong></p>`;
  const signature = letter.isStatement ? `Fait à ${letter.dateline}\nSignature\u00a0:` : letter.senderName;
  const enclosureList = buildMarkup`
    <h2>${enclosures.length > 1 ? "Pièces jointes" : "Pièce jointe"}</h2>
    <ul>${enclosures.map(({ officialName }) => buildMarkup`<li>${officialName}</li>`)}</ul>`;
  return buildMarkup`
    <section>
      ${heading}
      ${letter.paragraphs.map(({ french }) => buildMarkup`<p>${french}</p>`)}
      <p class="signature">${signature}</p>
      ${enclosures.length > 0 && enclosureList}
    </section>`;
}

function buildWatermark(recipient: string, today: string): Markup {
  const line = buildMarkup`<p>Copie réservée à&nbsp;: ${recipient} – ${formatNumericDate(today)}</p>`;
  return buildMarkup`<div class="watermark">${Array.from({ length: WATERMARK_LINE_COUNT }, () => line)}</div>`;
}

function buildPhotoPages({ officialName, photoDataUrls }: Enclosure, watermark: Markup | null): Markup[] {
  return photoDataUrls.map(
    (dataUrl, index) => buildMarkup`
      <section>
        <p class="note">${`${officialName} – page ${index + 1}/${photoDataUrls.length}`}</p>
        <div class="photo"><img alt="" src="${dataUrl}">${watermark}</div>
      </section>`,
  );
}

/** The letter, then one page per photo. */
export function buildBundle({ title, letter, enclosures, watermarkRecipient, today }: Bundle) {
  const watermark = watermarkRecipient ? buildWatermark(watermarkRecipient, today) : null;
  const photoPages = enclosures.flatMap((enclosure) => buildPhotoPages(enclosure, watermark));
  return buildPdfDocument(title, letter ? [buildLetterPage(letter, enclosures), ...photoPages] : photoPages);
}
