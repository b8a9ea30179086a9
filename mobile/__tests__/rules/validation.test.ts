import { ValueType } from "@/lib/api/generated";
import { parseTypedDate, validateValue } from "@/lib/validation/validateValue";

import vectors from "../../../server/tests/dossier/validation_vectors.json";

it.each(vectors)("validates $valueType $input as the server does", ({ valueType, input, status, value, issue }) => {
  expect(validateValue(valueType, input)).toEqual({ status, value, issue });
});

it("has vectors for every value type", () => {
  expect(new Set(vectors.map(({ valueType }) => valueType))).toEqual(new Set(Object.values(ValueType)));
});

it("leaves every canonical value unchanged", () => {
  const changedVectors = vectors.filter(({ valueType, value }) => validateValue(valueType, value).value !== value);

  expect(changedVectors).toEqual([]);
});

it.each([
  ["3/5/2027", "2027-05-03"],
  ["29/02/2028", "2028-02-29"],
  ["29/02/2027", null],
  ["", null],
])("parses the typed date %j as %j", (text, expected) => {
  expect(parseTypedDate(text)).toBe(expected);
});
