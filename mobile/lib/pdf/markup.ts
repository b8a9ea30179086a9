import escapeHtml from "escape-html";

/** HTML that is safe to insert as it is. */
export type Markup = { html: string };

type Fragment = Markup | string | false | null | undefined | Fragment[];

function renderFragment(fragment: Fragment): string {
  if (!fragment) return "";
  if (Array.isArray(fragment)) return fragment.map(renderFragment).join("");
  return typeof fragment === "string" ? escapeHtml(fragment) : fragment.html;
}

/** A template tag that escapes every interpolated string, so that a user's text stays text. */
export function buildMarkup(literals: TemplateStringsArray, ...fragments: Fragment[]): Markup {
  return { html: literals.map((literal, index) => literal + renderFragment(fragments[index])).join("") };
}
