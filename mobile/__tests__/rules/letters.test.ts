import "@/lib/i18n";

import { listCaseFields } from "@/lib/cases/caseFields";
import { composeLetter } from "@/lib/letters/composeLetter";
import { fillLetterInputs } from "@/lib/letters/letterInputs";
import { buildAnswerSheet } from "@/lib/pdf/answerSheet";
import { buildBundle } from "@/lib/pdf/bundle";
import { buildMarkup } from "@/lib/pdf/markup";

import { buildDossierFrom, CATALOG } from "../support/catalog";
import { LETTER_TEMPLATE, SENDER_ENTRIES } from "../support/letterTemplate";
import { buildAnswer, TODAY } from "../support/records";
import { buildLetterScan } from "../support/scans";

const DOSSIER = buildDossierFrom(...SENDER_ENTRIES);
const ENCLOSURE = {
  officialName: "Passeport",
  photoDataUrls: ["data:image/jpeg;base64,AA", "data:image/jpeg;base64,BB"],
};

function buildLetter(typedValues, { template = LETTER_TEMPLATE, scan, editedBody = null } = {}) {
  return composeLetter(template, fillLetterInputs(template, typedValues, DOSSIER, scan), editedBody, TODAY);
}

function buildTestBundle(overrides) {
  return buildBundle({
    title: "Demande",
    letter: null,
    enclosures: [ENCLOSURE],
    watermarkRecipient: null,
    today: TODAY,
    ...overrides,
  });
}

describe("composeLetter", () => {
  it("takes the sender and the dateline from the dossier", () => {
    expect(buildLetter({})).toMatchObject({
      sender: "Silva Ana\n8 rue Oberkampf\n75011 Paris",
      dateline: "Paris, le 9 janvier 2027",
    });
  });

  it("spells the scanned amount and date in French, and drops paragraphs without a value", () => {
    const { paragraphs } = buildLetter({}, { scan: buildLetterScan() });

    expect(paragraphs.map(({ french }) => french)).toEqual([
      "Je dois 1\u00a0234,50\u00a0€.",
      "Votre avis date du 1er janvier 2027.",
    ]);
  });

  it("prefers a typed value to the scanned one", () => {
    expect(buildLetter({ amount: "80" }, { scan: buildLetterScan() }).paragraphs[0].french).toBe("Je dois 80\u00a0€.");
  });

  it("gives the meaning of a ready-made wording", () => {
    expect(buildLetter({ reason: "J’ai perdu mon emploi." }).paragraphs).toMatchObject([{ english: "I lost my job." }]);
  });

  it("does not expand placeholders or replacement patterns in a typed value", () => {
    expect(buildLetter({ reason: "{senderCity} $& $1" }).paragraphs).toMatchObject([{ french: "{senderCity} $& $1" }]);
  });

  it("keeps the meaning of only the paragraphs that the user did not rewrite", () => {
    const { paragraphs } = buildLetter({ amount: "80" }, { editedBody: "Je dois 80\u00a0€.\n\nMerci." });

    expect(paragraphs.map(({ english }) => english)).toEqual(["I owe €80.", ""]);
  });
});

describe("PDF markup", () => {
  const markupText = "<b>Tom & Léa</b>";

  it("escapes strings and keeps nested markup", () => {
    const { html } = buildMarkup`<p title="${'"'}">${[markupText, buildMarkup`<br>`, null, false]}</p>`;

    expect(html).toBe('<p title="&quot;">&lt;b&gt;Tom &amp; Léa&lt;/b&gt;<br></p>');
  });

  it("escapes every text of a bundle", () => {
    const letter = buildLetter({
      senderName: markupText,
      senderCity: markupText,
      recipient: markupText,
      reason: markupText,
    });

    const { html } = buildTestBundle({ title: markupText, letter, watermarkRecipient: markupText });

    expect(html).toContain("&lt;b&gt;Tom &amp; Léa&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });

  it("escapes every text of an answer sheet", () => {
    const fields = listCaseFields(
      [buildAnswer({ fieldId: null, officialLabel: markupText, boxCode: markupText, value: markupText })],
      CATALOG,
      DOSSIER,
    );

    const { html } = buildAnswerSheet(markupText, [{ title: markupText, fields }], TODAY);

    expect(html).toContain("&lt;b&gt;Tom &amp; Léa&lt;/b&gt;");
    expect(html).not.toContain("<b>");
  });

  it("watermarks each photo, and not the letter", () => {
    const { html } = buildTestBundle({ letter: buildLetter({}), watermarkRecipient: "CAF de Paris" });

    const pages = html.split("<section>").slice(1);
    expect(pages.map((page) => page.includes("Copie réservée à&nbsp;: CAF de Paris – 09/01/2027"))).toEqual([
      false,
      true,
      true,
    ]);
  });

  it("adds no watermark without a recipient", () => {
    expect(buildTestBundle({}).html).not.toContain("Copie réservée");
  });

  it("leaves the user's name off a statement, which another person may sign", () => {
    const { html } = buildTestBundle({
      letter: buildLetter({}, { template: { ...LETTER_TEMPLATE, isStatement: true } }),
    });

    expect(html).toContain("Fait à Paris, le 9 janvier 2027");
    expect(html).not.toContain("Silva");
  });

  it.each([
    ["Demande de délai", "demande-de-delai.pdf"],
    ["../Impôts 2025/2026", "impots-2025-2026.pdf"],
    ["税金", "pasapas.pdf"],
  ])("names the file of %j %s", (title, expected) => {
    expect(buildTestBundle({ title }).name).toBe(expected);
  });
});
