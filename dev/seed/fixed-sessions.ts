import type { LocalizedText } from "./content";

interface FixedSession {
  readonly daysAgo: number;
  /** The English name of a material template. */
  readonly materialName: string;
  readonly minutes: number;
  readonly note: LocalizedText;
}

/** The sessions that Home shows: today's, and those whose reviews are due today. */
const FIXED_SESSIONS: readonly FixedSession[] = [
  {
    daysAgo: 7,
    materialName: "Online lesson",
    minutes: 50,
    note: { en: "Leading a short meeting", ja: "会議の進行で使う表現" },
  },
  {
    daysAgo: 3,
    materialName: "Science talks",
    minutes: 35,
    note: { en: "Mars episode, no subtitles", ja: "火星の回、字幕なし" },
  },
  {
    daysAgo: 1,
    materialName: "Grammar Drills",
    minutes: 25,
    note: { en: "Unit 40, reported speech", ja: "第40課、間接話法" },
  },
  {
    daysAgo: 0,
    materialName: "Shadowing",
    minutes: 15,
    note: { en: "Train announcements", ja: "車内アナウンス" },
  },
  {
    daysAgo: 0,
    materialName: "TOEIC Word Book",
    minutes: 30,
    note: { en: "Words 701–800, marketing", ja: "701〜800番、広告の単語" },
  },
];

/** Lists the sessions that start a day, whatever the seed. */
export function listFixedSessions(daysAgo: number): FixedSession[] {
  return FIXED_SESSIONS.filter((session) => session.daysAgo === daysAgo);
}
