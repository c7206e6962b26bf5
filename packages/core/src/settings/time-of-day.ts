import { HOURS_PER_DAY, MINUTES_PER_HOUR } from "../dates";

const MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR;

export interface TimeOfDay {
  readonly hour: number;
  readonly minute: number;
}

export function formatTimePart(value: number): string {
  return String(value).padStart(2, "0");
}

/** Returns `HH:mm`, the format of `reminderTime`. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${formatTimePart(hour)}:${formatTimePart(minute)}`;
}

export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

/** Moves a time by one minute, and wraps around at midnight. */
export function stepTimeOfDay({ hour, minute }: TimeOfDay, step: 1 | -1): TimeOfDay {
  const minuteOfDay = (hour * MINUTES_PER_HOUR + minute + step + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return {
    hour: Math.floor(minuteOfDay / MINUTES_PER_HOUR),
    minute: minuteOfDay % MINUTES_PER_HOUR,
  };
}
