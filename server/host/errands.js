import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { connectToHolder } from '../platform/database/directoryLock.js';
import { HostError } from '../platform/hostError.js';
import { appointAdministrator } from './appoint.js';
import { writeBackup } from './backup/write.js';
import { checkDatabase, checkSending } from './checks.js';
import { trustCommunity } from './trust.js';

// Only one process can open the embedded database, so commands hand their work to a running server
// through the socket that locks the data directory.
const ERRANDS = { appointAdministrator, checkDatabase, checkSending, trustCommunity, writeBackup };

export function takeErrands(lock, services) {
  lock.removeAllListeners('connection').on('connection', async (connection) => {
    connection.on('error', () => {});
    try {
      const [line] = await once(
        createInterface({ input: connection }).on('error', () => {}),
        'line',
      );
      const { name, input } = JSON.parse(line);
      connection.end(JSON.stringify({ result: await ERRANDS[name](services, input) }));
    } catch (error) {
      connection.end(JSON.stringify({ failure: error.message }));
    }
  });
}

/** Has the running server do the errand. With none, `withOwn(config, work)` opens what the errand needs. */
export async function runErrand(config, withOwn, name, input) {
  const server = !config.DATABASE_URL && (await connectToHolder(config.DATA_DIR));
  if (!server) return withOwn(config, (services) => ERRANDS[name](services, input));
  server.write(`${JSON.stringify({ name, input })}\n`);
  const reply = await text(server).catch(() => '');
  if (!reply) throw new HostError('The process that holds DATA_DIR did not answer. Try again in a moment.');
  const { result, failure } = JSON.parse(reply);
  if (failure) throw new HostError(failure);
  return result;
}
