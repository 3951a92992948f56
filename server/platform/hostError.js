/** A fault that the server's host can mend. The command line prints its message without a stack. */
export class HostError extends Error {}
