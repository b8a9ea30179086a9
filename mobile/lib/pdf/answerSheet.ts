import { t } from "i18next";

import { type FilledField, findFieldProblem, formatValue, getBoxCode } from "@/lib/fields/fieldValue";
import { formatNumericDate, joinDetails } from "@/lib/formatting";

import { buildMarkup, type Markup } from "./markup";
import { buildPdfDocument } from "./pdfDocument";

type AnswerSection = { title: string; fields: FilledField[] };

function buildAnswerRow(field: FilledField): Markup {
  const problem = findFieldProblem(field);
  const note = problem && buildMarkup` <span class="note">${t(`fields.problems.${problem}`)}</span>`;
  return buildMarkup`
    <tr>
      <td class="box-code">${getBoxCode(field)}</td>
      <td>${joinDetails(field.definition.officialLabel, field.definition.isAboutSpouse && t("fields.spouse"))}</td>
      <td><strong>${formatValue(field.definition, field.value)}</strong>${note}</td>
    </tr>`;
}

export function buildAnswerSheet(caseTitle: string, sections: AnswerSection[], today: string) {
  return buildPdfDocument(caseTitle, [
    buildMarkup`<h1>${caseTitle}</h1>`,
    buildMarkup`<p class="note">${t("review.sheetNote", { date: formatNumericDate(today) })} ${t("common.disclaimer")}</p>`,
    ...sections.map(({ title, fields }) => buildMarkup`<h2>${title}</h2><table>${fields.map(buildAnswerRow)}</table>`),
  ]);
}
