import { getReviewState } from "./schedule";

describe("getReviewState", () => {
  it.each([
    ["pending", "2027-01-09", "upcoming"],
    ["pending", "2027-01-10", "due"],
    ["pending", "2027-01-16", "due"],
    ["pending", "2027-01-17", "skipped"],
    ["skipped", "2027-01-10", "skipped"],
    ["done", "2027-01-17", "done"],
  ] as const)("shows a %s task due January 10, on %s, as %s", (status, today, expected) => {
    expect(getReviewState({ status, dueDate: "2027-01-10" }, today)).toBe(expected);
  });
});
