import { getWrittenText, listFormBoxes } from "@/lib/scans/formBoxes";

import { buildDossierFrom, CATALOG } from "../support/catalog";
import { buildAnswer, buildEntry, IBAN } from "../support/records";
import { buildBox, buildIbanBox } from "../support/scans";

const DOSSIER = buildDossierFrom(
  buildEntry("address.postcode", "75011"),
  buildEntry("bank.iban", IBAN, { sensitive: true }),
  buildEntry("identity.nationality_group", "eu"),
);

function fillBox(box, answers = []) {
  return listFormBoxes([box], answers, CATALOG, DOSSIER)[0];
}

describe("listFormBoxes", () => {
  it("inserts a sensitive value on the phone", () => {
    expect(fillBox(buildIbanBox())).toMatchObject({ value: IBAN, isSensitive: true, isFromDossier: true });
  });

  it("prefers the box's own value to the dossier", () => {
    expect(fillBox(buildBox({ value: "13001" })).value).toBe("13001");
  });

  it("prefers the case's answer to the box's own value", () => {
    expect(fillBox(buildBox({ value: "13001" }), [buildAnswer({ value: "69003" })]).value).toBe("69003");
  });

  it("does not pair a box with an answer when neither has a fieldId", () => {
    const box = buildBox({ fieldId: null, dossierKey: null });

    expect(fillBox(box, [buildAnswer({ fieldId: null, value: "69003" })]).value).toBe("");
  });

  it.each([
    ["2042.postcode", true],
    ["2042.visa", false],
    ["2042.stamp", false],
  ])("sets applies for %s to %s", (fieldId, expected) => {
    expect(fillBox(buildBox({ fieldId })).applies).toBe(expected);
  });

  it("points at the option to tick instead of giving a text", () => {
    const options = [
      { value: "non_eu", x: 0.1, y: 0.1, w: 0.02, h: 0.02 },
      { value: "eu", x: 0.3, y: 0.1, w: 0.02, h: 0.02 },
    ];

    const formBox = fillBox(buildBox({ fieldId: "2042.nationality", options }));

    expect(formBox.tickedOption).toMatchObject({ x: 0.3, y: 0.1 });
    expect(getWrittenText(formBox)).toBeNull();
  });

  it("ticks the field's default when the dossier has no value", () => {
    const definition = { ...CATALOG.fields.get("2042.nationality"), defaultValue: "non_eu" };
    const catalog = { ...CATALOG, fields: new Map([[definition.id, definition]]) };
    const box = buildBox({ fieldId: definition.id, options: [{ value: "eu" }, { value: "non_eu" }] });

    expect(listFormBoxes([box], [], catalog, buildDossierFrom())).toMatchObject([
      { tickedOption: { value: "non_eu" }, isFromDossier: false },
    ]);
  });

  it("writes a choice without tick boxes in French", () => {
    expect(getWrittenText(fillBox(buildBox({ fieldId: "2042.nationality" })))).toBe("Union européenne");
  });
});
