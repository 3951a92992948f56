/** A fatal error ends a phone app, so the reporter must already be listening. */
export function whenReportsNeeded(report) {
  report();
}
