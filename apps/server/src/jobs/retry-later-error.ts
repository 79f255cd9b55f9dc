/** A temporary failure after which the next attempt must wait at least `minDelaySeconds`. */
export class RetryLaterError extends Error {
  constructor(
    message: string,
    readonly minDelaySeconds: number,
  ) {
    super(message);
  }
}
