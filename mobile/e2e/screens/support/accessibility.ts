import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

export async function listAxeViolations(page: Page): Promise<string[]> {
  // Injecting axe takes longer than running it, so a page that has it gets an empty statement instead.
  const axeSource = (await page.evaluate(() => "axe" in window)) ? ";" : undefined;
  // The default mode opens an extra page per run in order to reach cross-origin frames, and the app has none.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}
