export interface Clock {
  getCurrentTime: () => Date;
  /** Returns the function that cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  startTimer: (callback, delayMs) => {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
