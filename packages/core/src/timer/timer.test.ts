import {
  formatElapsedTime,
  getElapsedMs,
  getNextTickDelayMs,
  getTimerMinutes,
  getTimerStudyDate,
  pauseTimer,
  resumeTimer,
  startTimer,
} from "./timer";

const START_MS = Date.parse("2027-01-09T23:50:00+09:00");
const running = startTimer("book", START_MS, "2027-01-09");
const pausedAfterFiveSeconds = pauseTimer(running, START_MS + 5000);

describe("the timer", () => {
  it("measures the time since its start", () => {
    expect(getElapsedMs(running, START_MS + 728_000)).toBe(728_000);
  });

  it("does not advance while paused", () => {
    expect(getElapsedMs(pausedAfterFiveSeconds, START_MS + 60_000)).toBe(5000);
  });

  it("leaves out the pause after it resumes", () => {
    const resumed = resumeTimer(pausedAfterFiveSeconds, START_MS + 60_000);

    expect(getElapsedMs(resumed, START_MS + 62_000)).toBe(7000);
  });

  it("loses no time when resumed while running", () => {
    const resumed = resumeTimer(running, START_MS + 60_000);

    expect(getElapsedMs(resumed, START_MS + 62_000)).toBe(62_000);
  });

  it("keeps running through being stored and loaded", () => {
    const loaded = JSON.parse(JSON.stringify(running));

    expect(getElapsedMs(loaded, START_MS + 60_000)).toBe(60_000);
  });

  it("keeps its start date when finished after midnight", () => {
    expect(pauseTimer(running, START_MS + 1_200_000).startedOn).toBe("2027-01-09");
  });

  it("is dated today when a flight has put its start date in the future", () => {
    expect(getTimerStudyDate(running, "2027-01-08")).toBe("2027-01-08");
  });

  it("is not negative after the clock moves back", () => {
    expect(getElapsedMs(running, START_MS - 3_600_000)).toBe(0);
  });

  it("ticks at the next whole second of the elapsed time", () => {
    expect(getNextTickDelayMs(running, START_MS + 5300)).toBe(700);
  });

  it.each([
    [0, 1],
    [89_000, 1],
    [90_000, 2],
    [43_200_000, 720],
  ])("turns %i ms into %i minutes", (elapsedMs, expected) => {
    expect(getTimerMinutes(running, START_MS + elapsedMs)).toBe(expected);
  });
});

describe("formatElapsedTime", () => {
  it.each([
    [999, "00:00"],
    [728_000, "12:08"],
    [3_599_999, "59:59"],
    [3_600_000, "1:00:00"],
    [90_128_000, "25:02:08"],
  ])("formats %i ms as %s", (elapsedMs, expected) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expected);
  });
});
