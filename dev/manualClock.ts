import type { Clock } from '@muselet/backend/context';

/** Follows the real time until it is set, then stands still. */
export class ManualClock implements Clock {
  private timeMs: number | null = null;

  now(): Date {
    return new Date(this.timeMs ?? Date.now());
  }

  setTime(timestamp: string | null): void {
    this.timeMs = timestamp === null ? null : Date.parse(timestamp);
  }

  advanceTime(durationMs: number): void {
    this.timeMs = this.now().getTime() + durationMs;
  }
}
