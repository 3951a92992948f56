/** A message that no retry will deliver. `reason` is worded by `undeliverable.REASON` in the catalogue. */
export class Undeliverable extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}
