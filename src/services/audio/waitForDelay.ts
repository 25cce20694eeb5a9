/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener("abort", finishWaiting);

    function finishWaiting(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishWaiting);
      resolve();
    }
  });
}
