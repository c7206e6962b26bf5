import { createInitialTables } from "../records";
import { buildPreferences, buildTables } from "../tests";
import { selectPreferences, selectProfile, selectTimeZone } from "./selectors";

describe("a new account", () => {
  const tables = createInitialTables({ timeZone: "Europe/London", language: "ja" });

  it("has the device's locale and a push reminder at 19:00", () => {
    expect(selectPreferences(tables)).toMatchObject({
      timeZone: "Europe/London",
      language: "ja",
      reminderTime: "19:00",
      pushEnabled: true,
      emailEnabled: false,
    });
  });

  it("has a daily goal of 30 minutes", () => {
    expect(selectProfile(tables).dailyGoalMinutes).toBe(30);
  });

  it("dates its defaults from the Unix epoch", () => {
    expect(selectPreferences(tables).updatedAt).toBe("1970-01-01T00:00:00.000Z");
    expect(selectProfile(tables).updatedAt).toBe("1970-01-01T00:00:00.000Z");
  });
});

describe("selectTimeZone", () => {
  it("prefers the account's zone to the device's", () => {
    expect(selectTimeZone(buildTables(), "America/Vancouver")).toBe("Asia/Tokyo");
  });

  it("uses the device's zone when the device lacks the account's", () => {
    const tables = buildTables({ preferences: [buildPreferences({ timeZone: "Asia/New_Zone" })] });

    expect(selectTimeZone(tables, "America/Vancouver")).toBe("America/Vancouver");
  });

  it("uses UTC when the device's own zone is unsupported too", () => {
    const tables = buildTables({ preferences: [buildPreferences({ timeZone: "GMT+09:00" })] });

    expect(selectTimeZone(tables, "GMT+09:00")).toBe("UTC");
  });
});
