import type { Page } from "@playwright/test";

/** A zoomed photo is larger than its frame by design. */
const CHECKED_ELEMENTS = "#root *:not([data-testid=zoomable-view] *)";

// The `find` functions run in the page, so they cannot use anything else in this module.

function findHorizontalOverflow(elements: Element[]): string[] {
  return elements
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const parentBounds = element.parentElement?.getBoundingClientRect();
      if (width === 0 || !parentBounds?.width || element.textContent === "") return false;
      return left < Math.max(parentBounds.left, 0) - 1 || right > Math.min(parentBounds.right, innerWidth) + 1;
    })
    .map((element) => `horizontal overflow: ${element.textContent.slice(0, 80)}`);
}

function findTruncatedText(elements: Element[]): string[] {
  return elements
    .filter((element) => element.firstChild instanceof Text && !(element instanceof HTMLTextAreaElement))
    .filter((element) => {
      const isClamped =
        getComputedStyle(element).overflowY !== "visible" && element.scrollHeight > element.clientHeight + 1;
      return isClamped || element.scrollWidth > element.clientWidth;
    })
    .map((element) => `truncated text: ${element.textContent}`);
}

/** A multiline field wraps and scrolls its value, so only its placeholder must fit on one line. */
function findTruncatedFields(elements: Element[]): string[] {
  const context = new OffscreenCanvas(1, 1).getContext("2d");
  if (!context) throw new Error("OffscreenCanvas has no 2d context");
  return elements
    .filter((element) => element instanceof HTMLInputElement || element instanceof HTMLTextAreaElement)
    .filter((field) => field.checkVisibility() && (field instanceof HTMLInputElement || field.value === ""))
    .flatMap((field) => {
      const text = field.value || field.placeholder;
      const { fontSize, fontFamily, letterSpacing, paddingLeft, paddingRight } = getComputedStyle(field);
      context.font = `${fontSize} ${fontFamily}`;
      context.letterSpacing = letterSpacing === "normal" ? "0px" : letterSpacing;
      const contentWidth = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
      const isRepeatedInFull = field.value !== "" && document.body.innerText.includes(field.value);
      return context.measureText(text).width > contentWidth && !isRepeatedInFull ? [`truncated field: ${text}`] : [];
    });
}

/** Text in too narrow a column wraps inside a word instead of overflowing. */
function findSplitWords(elements: Element[]): string[] {
  const range = new Range();
  return elements
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap((node) =>
      [...node.data.matchAll(/\p{L}{6,}/gu)].filter(({ 0: word, index }) => {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      }),
    )
    .filter(({ input }) => !/@|www\.|https?:/.test(input))
    .map(([word]) => `word split across lines: ${word}`);
}

export async function listLayoutProblems(page: Page): Promise<string[]> {
  const elements = await page.evaluateHandle((selector) => [...document.querySelectorAll(selector)], CHECKED_ELEMENTS);
  const checks = [findHorizontalOverflow, findTruncatedText, findTruncatedFields, findSplitWords];
  return (await Promise.all(checks.map((check) => elements.evaluate(check)))).flat();
}
