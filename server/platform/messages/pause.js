import pLimit from 'p-limit';
import { MESSAGE_LANES } from '../lanes.js';

// With the three tries that may meet a fault together, this keeps under ten a minute.
export const PAUSE_SECONDS = 9;

/** Why each channel is held up now, as `[{channel, reason, since}]`. A fault that nothing has met lately may be over. */
export const readFaults = (db) =>
  db.rows(`SELECT channel, reason, since FROM gateway_faults WHERE tried_at > now() - interval '2 minutes'`);

const NOTE_FAULT = `
  INSERT INTO gateway_faults AS f (channel, reason, lane, next_try_at)
  VALUES ($1, $2, $3, now() + interval '${PAUSE_SECONDS} seconds')
  ON CONFLICT (channel) DO UPDATE SET reason = $2, lane = $3, tried_at = now(), next_try_at = excluded.next_try_at`;

// The lane that tried last yields to the others, in case the fault lies with its messages.
const CLAIM_TRY = `
  UPDATE gateway_faults SET lane = $2, next_try_at = now() + interval '${PAUSE_SECONDS} seconds'
  WHERE channel = $1 AND next_try_at + (lane = $2)::int * interval '2 seconds' <= now()`;

/** Stops a channel as a whole after a fault. Processes share its row, and so the few tries that it allows. */
export function createPause({ db, jobs, log }, channel) {
  const inOrder = pLimit(1);
  const save = (sql, values) =>
    inOrder(() => db.run(sql, values)).catch((err) => log.warn({ err }, 'gateway state not saved'));
  const mayTry = new Set();
  let isOn = false;

  function lift() {
    if (isOn) log.info({ channel }, 'the gateway takes messages again');
    isOn = false;
    mayTry.clear();
    for (const lane of MESSAGE_LANES) if (lane.channel === channel) jobs.wake(lane.name);
  }

  return {
    isOn: () => isOn,
    holds: (lane) => isOn && !mayTry.has(lane),
    /** Asks for one try in this lane, if its time has come and a job is waiting. */
    async askToTry(lane) {
      const isNoted = await inOrder(() => db.one('SELECT FROM gateway_faults WHERE channel = $1', [channel]));
      if (!isNoted) lift();
      else if ((await jobs.isWaiting(lane)) && (await db.run(CLAIM_TRY, [channel, lane]))) mayTry.add(lane);
    },
    spendTry: (lane) => mayTry.delete(lane),
    begin(lane, { reason, cause }) {
      isOn = true;
      log.warn(
        { channel, reason, reply: cause.responseCode, err: cause },
        'messages are held up by the gateway',
      );
      return save(NOTE_FAULT, [channel, reason, lane]);
    },
    end() {
      lift();
      return save('DELETE FROM gateway_faults WHERE channel = $1', [channel]);
    },
  };
}
