import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

/** Counts down from mount. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startTime) / 1000)),
      250,
    );
    return () => clearInterval(timer);
  }, [isRunning, startTime]);

  function restartCountdown(): void {
    setStartTime(Date.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restartCountdown };
}
