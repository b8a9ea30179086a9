import { getDateFromToday } from "../support/dates";
import { dropNextResponse, goOnline, pickPhoto, RECOGNITION_TIMEOUT_MS } from "../support/device";
import { expect, test } from "../support/fixtures";
import { buildTaxLetter } from "../support/letters";
import { getButton, getText } from "../support/locators";
import { drawBlankPage, drawLetter } from "../support/photos";
import { signIn } from "../support/session";

const RED = "rgb(198, 40, 40)";

test.beforeEach(async ({ page, email }) => {
  await signIn(page, email);
  await getButton(page, "Letter Lens").click();
});

test.describe("with real text recognition", () => {
  test.use({ textRecognizer: "tesseract" });

  test("a letter due in 2 days shows a red deadline, which its new case takes (check 8)", async ({
    page,
    browser,
    api,
  }) => {
    test.slow();
    await pickPhoto(page, await drawLetter(browser, buildTaxLetter(2)));
    await getButton(page, "Explain this letter").click({ timeout: RECOGNITION_TIMEOUT_MS });

    await expect(getText(page, "2 days left").locator("..")).toHaveCSS("background-color", RED);
    await getButton(page, "Save as new case").click();

    await expect(getButton(page, "Open the case")).toBeVisible();
    expect(await api.listCases()).toMatchObject([
      { title: "Letter from the tax office", deadline: getDateFromToday(2).iso },
    ]);
  });
});

test("a letter takes up to five pages, less any that is removed", async ({ page, browser, api }) => {
  const photo = await drawBlankPage(browser);
  await pickPhoto(page, photo);
  for (let pageCount = 1; pageCount < 5; pageCount++) {
    await getButton(page, "Add a page").click();
    await pickPhoto(page, photo);
  }
  await expect(getButton(page, "Remove Page 5")).toBeVisible();
  await expect(getButton(page, "Add a page")).toBeHidden();

  await getButton(page, "Remove Page 2").click();
  await getButton(page, "Explain this letter").click();

  await expect.poll(async () => (await api.listScans()).map((scan) => scan.attachmentIds.length)).toEqual([4]);
});

test("a failed scan keeps its photos, and Retry makes one scan", async ({ page, browser, api }) => {
  await pickPhoto(page, await drawBlankPage(browser));
  await dropNextResponse(page, "POST", "/scans");
  await getButton(page, "Explain this letter").click();
  await expect(getText(page, "Your photos are kept.")).toBeVisible();

  await goOnline(page);
  await getButton(page, "Retry").click();

  await expect(getText(page, "Deadline to reply")).toBeVisible();
  await expect.poll(() => api.listScans()).toMatchObject([{ attachmentIds: [expect.any(String)] }]);
});
