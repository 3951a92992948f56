/** A request turned down on purpose. Its message is `errors.CODE` in the catalogue, filled with `values`. */
export class Refusal extends Error {
  constructor(status, code, values = {}) {
    super(code);
    Object.assign(this, { status, code, values });
  }
}

/** Missing and hidden things get the same answer. */
export function found(thing) {
  if (!thing) throw new Refusal(404, 'not_found');
  return thing;
}
