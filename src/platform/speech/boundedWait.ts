/** Resolves with null if `promise` rejects or is still pending after `timeoutMs`. */
export function waitWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | null> {
  return new Promise((resolve) => {
    const resolveWithNull = (): void => resolve(null);
    const timer = setTimeout(resolveWithNull, timeoutMs);
    void promise.then(resolve, resolveWithNull).finally(() => clearTimeout(timer));
  });
}

/** Resolves with null as soon as `signal` aborts. */
export function waitUnlessAborted<Value>(
  promise: Promise<Value>,
  signal: AbortSignal,
): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const resolveWithNull = (): void => resolve(null);
    if (signal.aborted) resolveWithNull();
    signal.addEventListener("abort", resolveWithNull);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener("abort", resolveWithNull));
  });
}
