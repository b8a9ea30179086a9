import { getDateFromToday } from "../support/dates";
import { expect, test } from "../support/fixtures";
import { buildTaxLetter } from "../support/letters";
import { getButton, getText } from "../support/locators";
import { signIn } from "../support/session";
import { StandInCalls } from "../support/standIns";
import { selectCaseOption } from "../support/userActions";

type Reminder = { date: string; title: string; body: string };

/** The reminders now scheduled, each with its day in place of its time. */
function listReminders(standIns: StandInCalls): Reminder[] | undefined {
  const reminders = standIns.listArguments<Reminder[]>("replaceReminders").at(-1);
  return reminders?.map((reminder) => ({ ...reminder, date: reminder.date.replace(/T.*/, "") }));
}

test.beforeEach(async ({ page, email, api, standIns }) => {
  await signIn(page, email);
  await expect(getText(page, "No cases yet")).toBeVisible();
  expect(standIns.listArguments("requestReminderPermission")).toEqual([]);
  await api.createScan("letter", buildTaxLetter(20));
  await expect.poll(() => listReminders(standIns)).toBeDefined();
});

test("a first deadline schedules three reminders without personal details", ({ standIns }) => {
  expect(standIns.listArguments("requestReminderPermission")).toHaveLength(1);
  expect(listReminders(standIns)).toEqual([
    { date: getDateFromToday(6).iso, title: "Pas à Pas", body: "You have a deadline in 14 days." },
    { date: getDateFromToday(17).iso, title: "Pas à Pas", body: "You have a deadline in 3 days." },
    { date: getDateFromToday(19).iso, title: "Pas à Pas", body: "You have a deadline tomorrow." },
  ]);
});

test("closing the letter's case cancels its reminders", async ({ page, standIns }) => {
  await getButton(page, "Letter from the tax office").click();
  await getButton(page, "Save as new case").click();
  await getButton(page, "Open the case").click();

  await selectCaseOption(page, "Close case");

  await expect.poll(() => listReminders(standIns)).toEqual([]);
});
