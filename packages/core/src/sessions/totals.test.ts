import { buildSession, buildTables, DELETED } from "../tests";
import { selectStudyTotals } from "./totals";

describe("selectStudyTotals", () => {
  it("sums the live sessions by date", () => {
    const tables = buildTables({
      studySession: [
        buildSession({ studyDate: "2027-01-09", minutes: 30 }),
        buildSession({ studyDate: "2027-01-09", minutes: 15 }),
        buildSession({ studyDate: "2027-01-05", minutes: 10 }),
        buildSession({ studyDate: "2027-01-01", minutes: 60, ...DELETED }),
      ],
    });

    expect(selectStudyTotals(tables)).toEqual({
      sessionCount: 3,
      totalMinutes: 55,
      minutesByDate: new Map([
        ["2027-01-09", 45],
        ["2027-01-05", 10],
      ]),
      recordedDayCount: 2,
      firstStudyDate: "2027-01-05",
    });
  });

  it("has no first study date without a session", () => {
    expect(selectStudyTotals(buildTables()).firstStudyDate).toBeNull();
  });
});
