import { expect, type Locator, type Page, test } from "@playwright/test";
import path from "node:path";

import { listAxeViolations } from "./accessibility";
import { listLayoutProblems } from "./layoutChecks";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../output/screens");
const STABLE_FRAME_COUNT = 3;

export type CaptureOptions = {
  /** Also saves `<name>-full.png`, as tall as the scrolling content. */
  fullHeight?: boolean;
};

/** React Native animates inline styles from JavaScript, which Playwright's `animations` option does not see. */
async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(async (requiredFrameCount) => {
    let previousMarkup = "";
    let frameCount = 0;
    while (frameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      const areImagesLoaded = [...document.images].every((image) => image.complete || !image.checkVisibility());
      frameCount = markup === previousMarkup && areImagesLoaded ? frameCount + 1 : 0;
      previousMarkup = markup;
    }
  }, STABLE_FRAME_COUNT);
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await waitUntilStable(page);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`),
    caret: "hide",
    animations: "disabled",
  });
}

async function saveFullHeightScreenshot(page: Page, name: string): Promise<void> {
  const { width, height, overflowHeight } = await page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll("div")].filter(
      (view) => getComputedStyle(view).overflowY === "auto",
    );
    const overflowHeights = scrollViews.map((view) => view.scrollHeight - view.clientHeight);
    return { width: innerWidth, height: innerHeight, overflowHeight: Math.max(0, ...overflowHeights) };
  });
  await page.setViewportSize({ width, height: height + overflowHeight });
  await saveScreenshot(page, `${name}-full`);
  await page.setViewportSize({ width, height });
}

/** Saves `<name>.png` once `expectedContent` is visible. The checks are soft, so that one defect costs no later capture. */
export async function captureScreen(
  page: Page,
  name: string,
  expectedContent: string | Locator,
  options?: CaptureOptions,
): Promise<void> {
  const locator = typeof expectedContent === "string" ? page.getByText(expectedContent) : expectedContent;
  await locator.filter({ visible: true }).first().waitFor();
  await page.mouse.move(-1, -1);
  await saveScreenshot(page, name);
  expect.soft(await listAxeViolations(page), `axe violations on ${name}`).toEqual([]);
  expect.soft(await listLayoutProblems(page), `layout problems on ${name}`).toEqual([]);
  if (options?.fullHeight) await saveFullHeightScreenshot(page, name);
}
