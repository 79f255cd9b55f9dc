/** A temporary failure. The next attempt waits at least `minDelaySeconds`. `message` is logged, so it holds no token. */
export class RetryLaterError extends Error {
  constructor(
    message: string,
    readonly minDelaySeconds: number,
  ) {
    super(message);
  }
}
