import { getRetryDelayMs } from "./backoff";

afterEach(() => jest.restoreAllMocks());

test("the delay doubles with each failure, up to a minute", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);

  const delaysMs = [1, 2, 3, 6, 7, 5_000].map(getRetryDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 32_000, 60_000, 60_000]);
});

test("jitter shortens the delay by at most half", () => {
  jest.spyOn(Math, "random").mockReturnValue(0);

  expect(getRetryDelayMs(3)).toBe(2_000);
});
