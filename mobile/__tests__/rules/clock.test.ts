import { createEditTimestamp, getParisDate, recordServerTime } from "@/lib/clock";
import { openEncryptedStorage } from "@/lib/storage/encryptedStorage";

import { createFakeServices } from "../support/services";

beforeEach(async () => {
  await openEncryptedStorage(createFakeServices().keychain);
  // A change of offset also clears the previous test's last edit time.
  recordServerTime(new Date(0).toUTCString());
  recordServerTime(new Date().toUTCString());
});

describe("getParisDate", () => {
  it.each([
    ["2027-01-09T22:59:59Z", "2027-01-09"],
    ["2027-01-09T23:00:00Z", "2027-01-10"],
    ["2027-07-09T21:59:59Z", "2027-07-09"],
    ["2027-07-09T22:00:00Z", "2027-07-10"],
  ])("maps %s to %s", (time, expected) => {
    jest.setSystemTime(new Date(time));

    expect(getParisDate()).toBe(expected);
  });

  it("follows the server when the phone's clock is wrong", () => {
    recordServerTime("Tue, 12 Jan 2027 10:00:00 GMT");

    expect(getParisDate()).toBe("2027-01-12");
  });

  it.each([undefined, "not a date"])("ignores the Date header %j", (dateHeader) => {
    recordServerTime(dateHeader);

    expect(getParisDate()).toBe("2027-01-09");
  });
});

describe("createEditTimestamp", () => {
  it("orders two edits made in the same millisecond", () => {
    const timestamps = [createEditTimestamp(), createEditTimestamp()];

    expect(timestamps).toEqual(["2027-01-09T10:00:00.000Z", "2027-01-09T10:00:00.001Z"]);
  });

  it("is later than the edited version, even one from the future", () => {
    expect(createEditTimestamp("2027-01-09T11:00:00.000Z")).toBe("2027-01-09T11:00:00.001Z");
  });

  it("goes back to the server's time once a fast clock is corrected", () => {
    createEditTimestamp();

    recordServerTime("Sat, 09 Jan 2027 08:00:00 GMT");

    expect(createEditTimestamp()).toBe("2027-01-09T08:00:00.000Z");
  });

  it("ignores an offset within the Date header's noise", () => {
    recordServerTime("Sat, 09 Jan 2027 10:00:02 GMT");

    expect(createEditTimestamp()).toBe("2027-01-09T10:00:00.000Z");
  });
});
