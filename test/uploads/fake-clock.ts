import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/src/features/uploads/lib/clock';

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** Timers follow the elapsed time, whatever `currentTime` is set to. */
export class FakeClock implements Clock {
  currentTime = new Date('2027-01-09T12:00:00Z');
  elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  getCurrentTime = () => this.currentTime;

  startTimer = (callback: () => void, delayMs: number) => {
    const timer = { dueAtMs: this.elapsedMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Runs the timers that become due, and the promises before and after each. */
  async advanceTime(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    for (;;) {
      await setImmediate();
      const [timer] = [...this.timers].sort((a, b) => a.dueAtMs - b.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      this.timers.delete(timer);
      this.elapsedMs = timer.dueAtMs;
      timer.callback();
    }
    this.elapsedMs = endMs;
  }
}
