import { createCatalogSearch } from "@/lib/catalog/catalogSearch";
import { findUndecidedKey, mayApply } from "@/lib/catalog/conditions";

import { CATALOG } from "../support/catalog";

describe("conditions", () => {
  const record = { when: { nationality: ["non_eu"], activity: ["student", "employee"] } };

  it.each([
    [{}, true],
    [{ nationality: "non_eu" }, true],
    [{ nationality: "non_eu", activity: "employee" }, true],
    [{ nationality: "eu" }, false],
    [{ nationality: "non_eu", activity: "retired" }, false],
  ])("with the values %j, mayApply is %s", (values, expected) => {
    expect(mayApply(record, values)).toBe(expected);
  });

  it.each([
    [{}, "nationality"],
    [{ nationality: "non_eu" }, "activity"],
    [{ nationality: "eu" }, undefined],
    [{ nationality: "non_eu", activity: "student" }, undefined],
  ])("with the values %j, the undecided key is %s", (values, expected) => {
    expect(findUndecidedKey([record], values)).toBe(expected);
  });
});

describe("search", () => {
  const searchCatalog = createCatalogSearch(CATALOG);

  it.each([
    ["income", "income_tax"],
    ["IMPOT", "income_tax"],
    ["décla", "income_tax"],
    ["residance", "residence_permit"],
    ["  titre de sejour ", "residence_permit"],
  ])("ranks first for %j the procedure %s", (query, expected) => {
    expect(searchCatalog(query).procedures[0].code).toBe(expected);
  });

  it.each([
    ["recepisse", "receipt"],
    ["asdir", "tax_notice"],
    ["avis d'imposition", "tax_notice"],
  ])("ranks first for %j the term %s", (query, expected) => {
    expect(searchCatalog(query).terms[0].key).toBe(expected);
  });

  it.each(["", "a", "xylophone", "(.*["])("finds nothing for %j", (query) => {
    expect(searchCatalog(query)).toEqual({ procedures: [], terms: [] });
  });
});
