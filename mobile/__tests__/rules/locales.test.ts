import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import en from "@/lib/i18n/locales/en.json";
import fr from "@/lib/i18n/locales/fr.json";

function listMessages(node, prefix = "") {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === "string" ? [{ key: prefix + name, text: value }] : listMessages(value, `${prefix}${name}.`),
  );
}

function listKeys(locale) {
  return listMessages(locale)
    .map(({ key }) => key)
    .sort();
}

function getPlaceholdersByKey(locale) {
  return Object.fromEntries(listMessages(locale).map(({ key, text }) => [key, text.match(/{{.*?}}/g)?.sort()]));
}

function readSourceCode() {
  return ["app", "components", "lib"]
    .map((name) => path.join(__dirname, "../..", name))
    .flatMap((directory) => readdirSync(directory, { recursive: true }).map((file) => path.join(directory, file)))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
}

/** One pattern per dotted string literal. An interpolation, as in `tabs.${name}`, matches one key segment. */
function listKeyPatterns(sourceCode) {
  const literals = sourceCode.replace(/\$\{[^{}`]*\}/g, "*").match(/(?<=`)[\w*]+(\.[\w*]+)+(?=`)/g);
  const constants = sourceCode.match(/(?<=")\w+(\.\w+)+(?=")/g);
  return [...constants, ...literals.filter((literal) => /\w/.test(literal))].map(
    (literal) => new RegExp(`^${literal.replaceAll(".", "\\.").replaceAll("*", "\\w+")}(_one|_other|_many)?$`),
  );
}

it("has the same keys in both languages", () => {
  expect(listKeys(fr)).toEqual(listKeys(en));
});

it("has the same placeholders in both languages", () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

it("has no empty message", () => {
  expect([...listMessages(en), ...listMessages(fr)].filter(({ text }) => text.trim() === "")).toEqual([]);
});

it("has no unused key", () => {
  const patterns = listKeyPatterns(readSourceCode());

  expect(listKeys(en).filter((key) => !patterns.some((pattern) => pattern.test(key)))).toEqual([]);
});
