import { screen } from "@testing-library/react-native";

import { dispatchEvent, getButton, pressButton } from "../support/interactions";
import { buildCase } from "../support/records";
import { renderApp } from "../support/renderApp";
import { createFakeServices } from "../support/services";

const CASES = [
  buildCase({ deadline: "2027-01-20" }),
  buildCase({ id: "case-2", title: "Parking fine", deadline: "2027-01-05" }),
];

function createServicesWithPermission(permission) {
  const services = createFakeServices();
  services.reminderScheduler.getPermission.mockResolvedValue(permission);
  return services;
}

describe("Deadlines", () => {
  it("offers Letter Lens when there is none", async () => {
    await renderApp("/deadlines");

    expect(screen.getByText("No deadlines yet")).toBeOnTheScreen();
    expect(getButton("Scan a letter")).toBeEnabled();
  });

  it("lists overdue and upcoming dates offline", async () => {
    const { relaunchApp } = await renderApp("/deadlines", { cases: CASES });

    await relaunchApp("/deadlines", { isOnline: false });

    expect(getButton("Parking fine")).toHaveTextContent(/overdue – check with the office/);
    expect(getButton("My tax return")).toHaveTextContent(/11 days left/);
  });

  it("narrows the list to a tapped day", async () => {
    await renderApp("/deadlines", { cases: CASES });

    await pressButton("20 January, 1 deadline");

    expect(screen.getByText("My tax return")).toBeOnTheScreen();
    expect(screen.queryByText("Parking fine")).not.toBeOnTheScreen();
  });

  it("moves to the previous month across a year's end", async () => {
    await renderApp("/deadlines");

    await pressButton("Previous month");

    expect(screen.getByRole("heading", { name: "December 2026" })).toBeOnTheScreen();
  });
});

describe("reminders", () => {
  it("are scheduled for upcoming deadlines", async () => {
    const { services } = await renderApp("/", { cases: CASES });

    expect(services.reminderScheduler.replaceReminders.mock.lastCall[0]).toMatchObject([
      { date: new Date("2027-01-17T09:00") },
      { date: new Date("2027-01-19T09:00") },
    ]);
  });

  it.each([
    [0, []],
    [1, CASES],
  ])("ask for permission %i times over two launches", async (requestCount, cases) => {
    const services = createServicesWithPermission("undetermined");
    const { relaunchApp } = await renderApp("/", { services, cases });

    await relaunchApp("/");

    expect(services.reminderScheduler.requestPermission).toHaveBeenCalledTimes(requestCount);
  });

  it("lead to the settings once denied", async () => {
    const services = createServicesWithPermission("denied");
    await renderApp("/deadlines", { services, cases: CASES });

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("open Deadlines when tapped", async () => {
    const { services, getPathname } = await renderApp("/", { cases: CASES });

    await dispatchEvent(services.reminderScheduler.addOpenListener.mock.lastCall[0]);

    expect(getPathname()).toBe("/deadlines");
  });
});
