import { buildChecklist } from "@/lib/documents/checklist";
import { addDocumentPage, listDocumentPages } from "@/lib/documents/storedDocument";
import { buildDossier } from "@/lib/dossier/dossier";
import { deleteEntry, saveDossierValue } from "@/lib/dossier/dossierEdits";
import { removeEdits, useOutboxStore } from "@/lib/store/outboxStore";

import { buildDossierFrom, CATALOG } from "../support/catalog";
import { buildRequirement } from "../support/procedures";
import { buildDocumentPage, buildEntry, IBAN, TODAY } from "../support/records";

const SURNAME = buildEntry("identity.birth_surname", "Silva");
const FIRST_NAMES = buildEntry("identity.first_names", "Ana");
const POSTCODE_KEY = CATALOG.dossierKeys.get("address.postcode");
const SENSITIVE_POSTCODE = buildEntry("address.postcode", "75011", { sensitive: true });

function buildEditedDossier(...storedEntries) {
  return buildDossier(storedEntries, useOutboxStore.getState().pendingEdits, CATALOG);
}

beforeEach(() => removeEdits(() => true));

describe("values", () => {
  it("derives a key from its parts", () => {
    expect(buildDossierFrom(FIRST_NAMES, SURNAME).values["identity.full_name"]).toBe("Silva Ana");
  });

  it("derives nothing while a part is missing", () => {
    expect(buildDossierFrom(SURNAME).values).toEqual({ "identity.birth_surname": "Silva" });
  });

  it.each([{ value: "7501" }, { deleted: true }])("suggests nothing from an entry with %j", (overrides) => {
    expect(buildDossierFrom(buildEntry("address.postcode", "75011", overrides)).values).toEqual({});
  });

  it("shows a pending edit, in canonical form, over the stored value", () => {
    saveDossierValue(buildDossierFrom(SENSITIVE_POSTCODE), POSTCODE_KEY, " 69 003 ");

    expect(buildEditedDossier(SENSITIVE_POSTCODE).values).toEqual({ "address.postcode": "69003" });
  });

  it("keeps a deleted value out of the outbox", () => {
    deleteEntry(buildDossierFrom(SURNAME), SURNAME);

    expect(useOutboxStore.getState().pendingEdits).toMatchObject([{ isDeletion: true, body: { value: "" } }]);
  });
});

describe("sensitivity", () => {
  it("follows the registry for a key without an entry", () => {
    expect([...buildDossierFrom().sensitiveKeys]).toEqual(["bank.iban"]);
  });

  it("follows the entry over the registry", () => {
    expect([...buildDossierFrom(buildEntry("bank.iban", IBAN), SENSITIVE_POSTCODE).sensitiveKeys]).toEqual([
      "address.postcode",
    ]);
  });

  it("extends from a part to the key derived from it", () => {
    expect(buildDossierFrom(FIRST_NAMES, { ...SURNAME, sensitive: true }).sensitiveKeys).toContain(
      "identity.full_name",
    );
  });

  it("survives clearing and retyping the value", () => {
    saveDossierValue(buildEditedDossier(SENSITIVE_POSTCODE), POSTCODE_KEY, "");
    saveDossierValue(buildEditedDossier(SENSITIVE_POSTCODE), POSTCODE_KEY, "69003");

    expect(buildEditedDossier(SENSITIVE_POSTCODE).sensitiveKeys).toContain("address.postcode");
  });
});

describe("documents", () => {
  it.each([
    ["missing", "passport", null, []],
    ["missing", "passport", null, [{ ...buildDocumentPage("passport"), attachmentId: null }]],
    ["ready", "passport", null, [buildDocumentPage("passport")]],
    ["ready", "passport", null, [buildDocumentPage("passport"), buildEntry("identity.passport_expiry", "09/01/2027")]],
    [
      "expired",
      "passport",
      null,
      [buildDocumentPage("passport"), buildEntry("identity.passport_expiry", "08/01/2027")],
    ],
    ["undated", "proof_of_address", 3, [buildDocumentPage("proof_of_address")]],
    ["ready", "proof_of_address", 3, [buildDocumentPage("proof_of_address", "10/10/2026")]],
    ["tooOld", "proof_of_address", 3, [buildDocumentPage("proof_of_address", "09/10/2026")]],
  ])("gives the status %s to a %s with maxAgeMonths %s (row %#)", (status, code, maxAgeMonths, entries) => {
    const requirements = [buildRequirement(code, { maxAgeMonths })];

    expect(buildChecklist(requirements, CATALOG, buildDossierFrom(...entries), TODAY)).toMatchObject([{ status }]);
  });

  it("lists each known document once, under its first requirement", () => {
    const requirements = [
      buildRequirement("passport", { note: "First" }),
      buildRequirement("passport"),
      buildRequirement("unknown"),
    ];

    expect(buildChecklist(requirements, CATALOG, buildDossierFrom(), TODAY)).toMatchObject([
      { requirement: { note: "First" } },
    ]);
  });

  it("orders a document's own pages by number", () => {
    const pages = ["passport.10", "passport.2", "passport", "passport_photo"].map((code) => buildDocumentPage(code));

    const keys = listDocumentPages(buildDossierFrom(...pages), "passport").map(({ key }) => key);

    expect(keys).toEqual(["document.passport", "document.passport.2", "document.passport.10"]);
  });

  it("does not overwrite page 2 after page 1 was removed", () => {
    addDocumentPage(
      buildDossierFrom(buildDocumentPage("passport.2")),
      CATALOG.documentTypes.get("passport"),
      "photo-3",
    );

    expect(useOutboxStore.getState().pendingEdits).toMatchObject([{ recordId: "document.passport.3" }]);
  });
});
