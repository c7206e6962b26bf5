import { createFormatters } from "./formatters";
import { createI18n } from "./i18n";

const english = createFormatters(createI18n("en"), "2027-01-21");
const japanese = createFormatters(createI18n("ja"), "2027-01-21");

test.each([
  ["formatDuration", 45, "45 min", "45分"],
  ["formatDuration", 80, "1 h 20 min", "1時間20分"],
  ["formatDuration", 60_000, "1,000 h", "1,000時間"],
  ["formatLongDate", "2027-01-21", "Thursday, January 21", "1月21日（木）"],
  ["formatDayLabel", "2027-01-20", "Yesterday", "昨日"],
  ["formatDayLabel", "2027-01-19", "Tue, Jan 19", "1月19日（火）"],
  ["formatDayLabel", "2026-12-06", "Sun, Dec 6, 2026", "2026年12月6日（日）"],
  ["formatCompactMonthDay", "2027-02-04", "Feb 4", "2/4"],
  ["formatDaysAgo", "2027-01-18", "3 days ago", "3日前"],
  ["formatYearMonth", "2027-01", "January 2027", "2027年1月"],
  [
    "formatDateRange",
    { startDate: "2027-01-03", endDate: "2027-01-12" },
    "Jan 3 – Jan 12",
    "1月3日〜1月12日",
  ],
  [
    "formatDateRange",
    { startDate: "2026-10-03", endDate: "2026-11-02" },
    "Oct 3 – Nov 2, 2026",
    "2026年10月3日〜11月2日",
  ],
])("%s formats %j as %p and %p", (functionName, input, expectedEnglish, expectedJapanese) => {
  expect(english[functionName](input)).toBe(expectedEnglish);
  expect(japanese[functionName](input)).toBe(expectedJapanese);
});
