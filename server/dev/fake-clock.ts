import type { Clock } from '../src/adapters/clock.js';

export interface FakeClock extends Clock {
  /** Stops the clock at `time`. */
  setTime(time: Date | string): void;
  advanceTime(durationMs: number): void;
  /** Returns to the running system time. */
  resetTime(): void;
}

export function createFakeClock(): FakeClock {
  let fixedTimeMs: number | undefined;
  let offsetMs = 0;
  return {
    getNow: () => new Date((fixedTimeMs ?? Date.now()) + offsetMs),
    setTime(time) {
      fixedTimeMs = new Date(time).getTime();
      offsetMs = 0;
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
    resetTime() {
      fixedTimeMs = undefined;
      offsetMs = 0;
    },
  };
}
