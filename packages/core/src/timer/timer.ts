import { type LocalDate, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from "../dates";
import { formatTimePart } from "../settings";

/** Holds timestamps and no ticks, so it stays correct while the app is suspended or closed. */
export interface TimerState {
  readonly materialId: string | null;
  /** It stays the same after midnight or a change of time zone. */
  readonly startedOn: LocalDate;
  /** The time measured up to the last pause. */
  readonly accumulatedMs: number;
  /** Epoch milliseconds of the last start or resume. Null while paused. */
  readonly runningSince: number | null;
}

export function startTimer(materialId: string | null, now: number, today: LocalDate): TimerState {
  return { materialId, startedOn: today, accumulatedMs: 0, runningSince: now };
}

export function pauseTimer(timer: TimerState, now: number): TimerState {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), runningSince: null };
}

export function resumeTimer(timer: TimerState, now: number): TimerState {
  return isTimerRunning(timer) ? timer : { ...timer, runningSince: now };
}

export function isTimerRunning(timer: TimerState): boolean {
  return timer.runningSince !== null;
}

/** Never less than at the last pause, even if the clock has moved back. */
export function getElapsedMs({ accumulatedMs, runningSince }: TimerState, now: number): number {
  return accumulatedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));
}

/**
 * The minutes to fill the session form with: rounded, and at least 1. They are not capped, so the
 * form asks for a correction after a timer that was left running.
 */
export function getTimerMinutes(timer: TimerState, now: number): number {
  return Math.max(1, Math.round(getElapsedMs(timer, now) / MS_PER_MINUTE));
}

/** The day that it started, unless that is in the future, as after a flight over the date line. */
export function getTimerStudyDate({ startedOn }: TimerState, today: LocalDate): LocalDate {
  return startedOn < today ? startedOn : today;
}

/** The time until the displayed second changes. A fixed interval would drift and skip one. */
export function getNextTickDelayMs(timer: TimerState, now: number): number {
  return MS_PER_SECOND - (getElapsedMs(timer, now) % MS_PER_SECOND);
}

/** "02:08", or "1:02:08" from one hour on. */
export function formatElapsedTime(elapsedMs: number): string {
  const hours = Math.floor(elapsedMs / MS_PER_HOUR);
  const minutes = Math.floor((elapsedMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  const minutesAndSeconds = [minutes, seconds].map(formatTimePart).join(":");
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
