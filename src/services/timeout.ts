/** Settles like `promise`, or rejects after `timeoutMs`. A later result is discarded. */
export const applyTimeout = <Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`Timed out after ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
