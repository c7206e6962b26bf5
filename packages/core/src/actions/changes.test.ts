import { buildMaterial, buildTables } from "../tests";
import { createTombstone, createUpsert } from "./changes";

const NOW = Date.parse("2027-01-09T10:00:00.120Z");

describe("createUpsert", () => {
  it.each([
    ["older", "2027-01-08T00:00:00.000Z", "2027-01-09T10:00:00.120Z"],
    ["from the same millisecond", "2027-01-09T10:00:00.120Z", "2027-01-09T10:00:00.121Z"],
    ["ahead of the clock", "2027-01-10T00:00:00.000Z", "2027-01-10T00:00:00.001Z"],
  ])("beats a previous version that is %s", (_situation, updatedAt, expected) => {
    const material = buildMaterial({ updatedAt });

    const { record } = createUpsert(
      buildTables({ material: [material] }),
      "material",
      material,
      NOW,
    );

    expect(record.updatedAt).toBe(expected);
  });
});

describe("createTombstone", () => {
  it("sets deletedAt to the record's updatedAt", () => {
    const { record } = createTombstone(buildTables(), "material", buildMaterial(), NOW);

    expect(record).toMatchObject({
      updatedAt: "2027-01-09T10:00:00.120Z",
      deletedAt: "2027-01-09T10:00:00.120Z",
    });
  });
});
