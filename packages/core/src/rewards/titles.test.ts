import { buildOwnedItem, buildProfile, buildSession, buildTables } from "../tests";
import { selectEquippedTitleId, selectTitleProgress } from "./titles";

describe("selectTitleProgress", () => {
  it("has 21 locked titles in a new account", () => {
    expect(selectTitleProgress(buildTables()).locked).toHaveLength(21);
  });

  it("lists the locked title closest to its threshold first", () => {
    const tables = buildTables({
      studySession: [buildSession({ minutes: 450 })],
      ownedItem: [buildOwnedItem({ id: "first-step" })],
    });

    expect(selectTitleProgress(tables).locked[0]).toMatchObject({
      id: "ten-hours-in",
      value: 450,
      ratio: 0.75,
    });
  });

  it("lists the lowest thresholds first among titles without progress", () => {
    expect(selectTitleProgress(buildTables()).locked.slice(0, 2)).toMatchObject([
      { id: "first-step" },
      { id: "second-look" },
    ]);
  });

  it("keeps earned titles whose rule no longer holds, the last earned first", () => {
    const tables = buildTables({
      ownedItem: [
        buildOwnedItem({ id: "first-step", acquiredAt: "2026-01-01T00:00:00.000Z" }),
        buildOwnedItem({ id: "full-week", acquiredAt: "2026-01-07T00:00:00.000Z" }),
      ],
    });

    expect(selectTitleProgress(tables).earned).toMatchObject([
      { id: "full-week" },
      { id: "first-step" },
    ]);
  });
});

describe("selectEquippedTitleId", () => {
  it("is null when the profile names a title that is not owned", () => {
    const tables = buildTables({ profile: [buildProfile({ equippedTitleId: "devoted" })] });

    expect(selectEquippedTitleId(tables)).toBeNull();
  });
});
