import type { ActionContext } from "@fukuro/core/actions";
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getNextMidnight,
  MS_PER_HOUR,
} from "@fukuro/core/dates";
import type { LocalDate } from "@fukuro/core/dates";
import type { DeviceLocale } from "@fukuro/core/records";

import type { LocalizedText } from "./content";
import { createRandom, type Random } from "./random";

export interface SeedOptions extends DeviceLocale {
  /** Equal options give equal tables. */
  readonly seed: number;
  /** 500 to 1,000 sessions span about a year, and 10,000 about ten years. */
  readonly sessionCount: number;
  readonly today: LocalDate;
  /** Fills every name and note to its length limit. */
  readonly hasLongestText?: boolean;
  /** Adds the tests whose graphs are hardest to draw. */
  readonly hasEdgeCaseScores?: boolean;
}

export interface SeedContext extends SeedOptions {
  readonly random: Random;
  readonly getText: (text: LocalizedText, maxLength: number) => string;
  /** The context of an action on `date`. A higher `sequenceIndex` is later on that date. */
  readonly getActionContext: (date: LocalDate, sequenceIndex?: number) => ActionContext;
}

export function createSeedContext(options: SeedOptions): SeedContext {
  const { today, timeZone, language, hasLongestText } = options;
  const random = createRandom(options.seed);
  const todayStartMs = getDayStart(today, timeZone);
  return {
    ...options,
    random,
    getText: ({ [language]: text }, maxLength) =>
      hasLongestText ? `${text.padEnd(maxLength - 1, ` ${text}`)}.` : text,
    getActionContext: (date, sequenceIndex = 0): ActionContext => {
      // Noon stays on its date across DST. Today starts at 00:00, so that a real save comes later.
      const hourOffset = date === today ? 0 : countDaysBetween(today, date) * 24 + 12;
      const now = todayStartMs + hourOffset * MS_PER_HOUR + sequenceIndex * 1000;
      return { now, today: date, generateId: random.drawUuid };
    },
  };
}

function getDayStart(date: LocalDate, timeZone: string): number {
  let epochMs = Date.parse(addDays(date, -1));
  while (getLocalDate(epochMs, timeZone) < date) epochMs = getNextMidnight(epochMs, timeZone);
  return epochMs;
}
