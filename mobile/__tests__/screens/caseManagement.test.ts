import { screen } from "@testing-library/react-native";

import { apiMock, listRequestBodies, listWriteUrls } from "../support/api";
import { getButton, pressButton, typeText } from "../support/interactions";
import { buildCase } from "../support/records";
import { renderApp } from "../support/renderApp";

function renderCase(path, options = {}) {
  return renderApp(`/cases/case-1/${path}`, { cases: [buildCase()], ...options });
}

describe("Submission", () => {
  it("records the date, the reference and the follow-up", async () => {
    apiMock.onPut("/cases/case-1/submission").reply(200, buildCase({ status: "submitted", submittedOn: "2027-01-09" }));
    await renderCase("submission");
    await typeText("Reference", "REF-42");
    await pressButton("Remind me in one month");

    await pressButton("Mark as submitted");

    expect(listRequestBodies("put", "/cases/case-1/submission")).toMatchObject([
      { submittedOn: "2027-01-09", reference: "REF-42", followUpOn: "2027-02-09" },
    ]);
    expect(screen.getByText("Submitted on 09/01/2027")).toBeOnTheScreen();
  });

  it("starts from today when a submitted case has a new deadline", async () => {
    await renderCase("steps", {
      cases: [buildCase({ status: "submitted", submittedOn: "2026-12-01", deadline: "2027-02-01" })],
    });

    await pressButton("I have answered the new request");

    expect(screen.getByLabelText("Date sent")).toHaveDisplayValue("09/01/2027");
  });

  it("keeps the input when saving fails", async () => {
    apiMock.onPut("/cases/case-1/submission").networkError();
    await renderCase("submission");
    await typeText("Reference", "REF-42");

    await pressButton("Mark as submitted");

    expect(screen.getByText("No connection. Check your network and try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reference")).toHaveDisplayValue("REF-42");
  });
});

describe("case options", () => {
  it("sends a typed deadline without the untouched title", async () => {
    await renderCase("edit");
    await typeText("Deadline", "3.5.2027");

    await pressButton("Save");

    expect(listRequestBodies("patch", "/cases/case-1")).toEqual([{ deadline: "2027-05-03" }]);
  });

  it("refuses an impossible deadline", async () => {
    await renderCase("edit");

    await typeText("Deadline", "31/02/2027");

    expect(getButton("Save")).toBeDisabled();
  });

  it("closes the case", async () => {
    apiMock.onPost("/cases/case-1/closure").reply(200, buildCase({ status: "closed" }));
    await renderCase("steps");

    await pressButton("Case options");
    await pressButton("Close case");

    expect(screen.getByText("Closed")).toBeOnTheScreen();
  });

  it("deletes the case after a confirmation, and returns to Home", async () => {
    apiMock.onDelete("/cases/case-1").reply(204);
    const { getPathname } = await renderCase("steps");

    await pressButton("Case options");
    await pressButton("Delete case");
    await pressButton("Delete");

    expect(listWriteUrls()).toEqual(["/cases/case-1"]);
    expect(getPathname()).toBe("/");
  });
});
