/**
 * The queue's lanes for messages, the most pressing first. Each has its own worker, so a sign-in code never
 * waits behind bulk mail, and a mail server that hangs holds up no SMS.
 */
export const MESSAGE_LANES = ['codes', 'urgent', 'bulk'].flatMap((urgency, rank) => [
  { name: urgency, urgency, rank, channel: 'email' },
  { name: `${urgency}_sms`, urgency, rank, channel: 'sms' },
]);

/** The lane for jobs that work out whom to tell, and send nothing through a gateway themselves. */
export const FAN_OUT = 'fan_out';

export const laneFor = (urgency, channel) =>
  MESSAGE_LANES.find((lane) => lane.urgency === urgency && lane.channel === channel);
