/** The catalogue key that says what became of a post that was to be sent or scheduled, from the server's reply. */
export function outcomeOf({ scheduledFor, reachesNobody }) {
  if (scheduledFor) return 'composer.scheduled';
  return reachesNobody ? 'composer.sentToNobody' : 'composer.sent';
}
