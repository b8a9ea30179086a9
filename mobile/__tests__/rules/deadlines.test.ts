import "@/lib/i18n";

import { t } from "i18next";

import { buildAgenda } from "@/lib/deadlines/agenda";
import { listMonthWeeks } from "@/lib/deadlines/monthGrid";
import { buildReminders } from "@/lib/deadlines/reminders";
import { countDaysLeft, getDeadlineTone } from "@/lib/deadlines/urgency";

import { buildDossierFrom, CATALOG } from "../support/catalog";
import { buildCase, buildEntry, buildPlanItem, TODAY } from "../support/records";

describe("urgency", () => {
  it.each([
    [null, undefined],
    ["2027-01-24", undefined],
    ["2027-01-23", "warning"],
    ["2027-01-13", "warning"],
    ["2027-01-12", "error"],
    ["2027-01-09", "error"],
    ["2026-12-31", "error"],
  ])("gives the deadline %s the tone %s", (deadline, expected) => {
    expect(getDeadlineTone(deadline, TODAY)).toBe(expected);
  });

  it("counts calendar days across daylight saving changes", () => {
    expect(countDaysLeft("2027-03-31", "2027-03-01")).toBe(30);
  });
});

describe("buildAgenda", () => {
  function listAgendaDates({ cases = [], planItems = [], entries = [], letters = [] }) {
    return buildAgenda(cases, planItems, CATALOG, buildDossierFrom(...entries), letters).map(
      ({ kind, date }) => `${date} ${kind}`,
    );
  }

  it.each([
    ["2027-02-15", ["2027-02-01 deadline", "2027-02-15 deadline"]],
    ["2027-02-01", ["2027-02-01 deadline"]],
  ])("lists a letter due %s only when its case has another deadline", (deadline, expected) => {
    const summary = buildCase({ deadline: "2027-02-01" });
    const letter = { id: "scan-1", kind: "letter", senderType: "caf", caseId: summary.id, deadline };

    expect(listAgendaDates({ cases: [summary], letters: [letter] })).toEqual(expected);
  });

  it("sorts the dates of cases, the plan and the dossier", () => {
    const dates = listAgendaDates({
      cases: [buildCase({ deadline: "2027-04-01", followUpOn: "2027-02-01" })],
      planItems: [buildPlanItem({ deadline: "2027-03-01" }), buildPlanItem()],
      entries: [buildEntry("identity.passport_expiry", "15/01/2027")],
    });

    expect(dates).toEqual(["2027-01-15 expiry", "2027-02-01 followUp", "2027-03-01 plan", "2027-04-01 deadline"]);
  });

  it.each([
    [true, []],
    [false, ["2027-04-01 deadline"]],
  ])("with isDeadlineMet %s, a submitted case gives %j", (isDeadlineMet, expected) => {
    const cases = [buildCase({ status: "submitted", deadline: "2027-04-01", isDeadlineMet })];

    expect(listAgendaDates({ cases })).toEqual(expected);
  });

  it.each([
    ["in_progress", null, ["2027-03-01 plan"]],
    ["in_progress", "2027-03-01", ["2027-03-01 deadline"]],
    ["in_progress", "2027-04-01", ["2027-03-01 plan", "2027-04-01 deadline"]],
    ["submitted", null, []],
  ])("a plan item whose case is %s with the deadline %s gives %j", (status, deadline, expected) => {
    const planItems = [buildPlanItem({ deadline: "2027-03-01", caseId: "case-1", caseStatus: status })];

    expect(listAgendaDates({ cases: [buildCase({ status, deadline })], planItems })).toEqual(expected);
  });

  it("skips an invalid expiry date", () => {
    expect(listAgendaDates({ entries: [buildEntry("identity.passport_expiry", "31/02/2027")] })).toEqual([]);
  });
});

describe("buildReminders", () => {
  function listReminders(dates, kind = "deadline") {
    const agenda = dates.map((date) => ({ kind, date, title: "Appeal against a fine", path: "/" }));
    return buildReminders(agenda, new Date(), t);
  }

  it("reminds 14, 3 and 1 days before, at 09:00, without naming the case", () => {
    expect(listReminders(["2027-02-20"])).toEqual([
      { date: new Date("2027-02-06T09:00"), title: "Pas à Pas", body: "You have a deadline in 14 days." },
      { date: new Date("2027-02-17T09:00"), title: "Pas à Pas", body: "You have a deadline in 3 days." },
      { date: new Date("2027-02-19T09:00"), title: "Pas à Pas", body: "You have a deadline tomorrow." },
    ]);
  });

  it("skips reminders whose time has passed", () => {
    expect(listReminders(["2027-01-11"])).toMatchObject([{ date: new Date("2027-01-10T09:00") }]);
  });

  it("reminds of a follow-up on its day", () => {
    expect(listReminders(["2027-02-20"], "followUp")).toMatchObject([{ date: new Date("2027-02-20T09:00") }]);
  });

  it("merges the reminders of two deadlines on one day", () => {
    expect(listReminders(["2027-02-20", "2027-02-20"])).toHaveLength(3);
  });

  it("keeps the 60 earliest, under the iOS limit of 64", () => {
    const reminders = listReminders(Array.from({ length: 30 }, (_, index) => `${2057 - index}-06-20`));

    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1).date).toEqual(new Date("2047-06-19T09:00"));
  });
});

describe("listMonthWeeks", () => {
  it.each([
    ["2027-01-09", 5, "2026-12-28", "2027-01-31"],
    ["2027-02-15", 4, "2027-02-01", "2027-02-28"],
    ["2027-03-31", 5, "2027-03-01", "2027-04-04"],
    ["2027-05-01", 6, "2027-04-26", "2027-06-06"],
  ])("covers the month of %s in %i weeks, from %s to %s", (date, weekCount, firstMonday, lastSunday) => {
    const weeks = listMonthWeeks(date);

    expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([weekCount, firstMonday, lastSunday]);
  });
});
