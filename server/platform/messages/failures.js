/** No retry will deliver this message. `reason` is worded by `undeliverable.REASON` in the catalogue. */
export class Undeliverable extends Error {
  constructor(reason) {
    super(reason);
    this.reason = reason;
  }
}

/** This recipient takes nothing just now, as with greylisting or a full mailbox. Others may. */
export class PutOff extends Error {}

/**
 * The host's gateway is not taking messages. `reason` is worded by `sending.faults.REASON`.
 * `isCrowded`: it may only have too many of our connections. `isDoubtful`: it may object to this one message.
 * `mayHaveArrived`: it had the message, and gave no answer.
 */
export class GatewayFault extends Error {
  constructor(reason, cause, { isCrowded, isDoubtful, mayHaveArrived } = {}) {
    super(cause.message, { cause });
    Object.assign(this, { reason, isCrowded, isDoubtful, mayHaveArrived });
  }
}
