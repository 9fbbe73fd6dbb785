export class DeadlineError extends Error {}

/** Rejects with a DeadlineError when `work` takes too long; a later answer is dropped. */
export const withDeadline = <Result>(
  work: Promise<Result>,
  limitMs: number,
): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new DeadlineError(`No answer within ${limitMs} ms`)),
      limitMs,
    );
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
