/** A phone app carries its own code, and its store brings new releases. */
export const ReleaseKeeper = () => null;
