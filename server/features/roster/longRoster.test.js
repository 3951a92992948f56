import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { rosterInput } from '../../../domain/roster.js';
import { readMember } from '../../platform/access.js';
import { translator } from '../../platform/translate.js';
import { readRoster } from '../../roster/reader.js';
import { schoolRoster } from '../../roster/testing.js';
import { newAddress } from '../../testing/destinations.js';
import { startTestServer } from '../../testing/index.js';
import { hurryQueue, queueEmptied } from '../../testing/queue.js';
import { tablesReadWidely } from '../../testing/rowsRead.js';
import { changeDirectory } from '../members/changes.js';
import { joinWrites } from './differences.js';
import { readDirectory } from './known.js';
import { planImport } from './plan.js';
import { saveFamilies, saveGroupsAndColumns } from './saving.js';
import { imported } from './testing.js';

const server = await startTestServer();
after(server.close);

const t = translator('ja');

/** A new community, with the plan of a school's roster and `save(tx, families)` for any part of it. */
async function planSchool(households) {
  const { id, admin } = await server.addCommunity();
  const { services, db } = server;
  const addresses = Array.from({ length: households }, () => newAddress());
  const input = rosterInput.parse({ text: schoolRoster(households, (row) => addresses[row]) });
  const directory = await readDirectory(db, id);
  const roster = await readRoster(input, { ...services, ...directory, t });
  const plan = await planImport(roster, directory, input, t);
  const member = await readMember(db, admin.id);
  const context = { ...services, member, session: admin, language: 'ja' };
  await db.transaction((tx) =>
    changeDirectory(context, tx, member, (change) => saveGroupsAndColumns(change, plan)),
  );
  const save = (tx, families) =>
    changeDirectory(context, tx, member, (change) =>
      saveFamilies(change, joinWrites(families.map(({ writes }) => writes)), { putOff: true }),
    );
  return { addresses, families: plan.families, save };
}

const mailsTo = (addresses) =>
  addresses.map((address) => server.gateways.messages.filter(({ to }) => to === address).length);

test('a household costs the same however many came before it, whatever the planner last saw', async () => {
  const [EARLIER, LATER] = [500, 30];
  const schools = [await planSchool(EARLIER + LATER), await planSchool(EARLIER + LATER)];
  await server.db.transaction(async (tx) => {
    await tx.run('SAVEPOINT empty');
    // Scanning a table of a few pages is a fair choice. What lasts is the choice of a wrong index.
    await tx.run('SET LOCAL enable_seqscan = off');
    // One is saved whole, into tables last seen all but empty. The other is saved in parts, beside the first.
    for (const [{ families, save }, part] of [
      [schools[0], EARLIER],
      [schools[1], EARLIER / 2],
    ]) {
      await tx.run('ANALYZE households, memberships, membership_groups, children, child_groups, invites');
      for (let start = 0; start < EARLIER; start += part) await save(tx, families.slice(start, start + part));
      // A few statements may each read the community once. None may do so for each household.
      const limit = (EARLIER * LATER) / 2;
      assert.deepEqual(await tablesReadWidely(tx, limit, () => save(tx, families.slice(EARLIER))), []);
    }
    await tx.run('ROLLBACK TO empty');
  });
});

test('everyone on a roster of several parts is invited once, with no wait after the import', async () => {
  const { admin } = await server.addCommunity();
  const addresses = Array.from({ length: 210 }, () => newAddress());
  const { invited } = await imported(admin, { text: schoolRoster(210, (row) => addresses[row]) });
  assert.equal(invited, 210);
  const waiting = `SELECT count(*) FROM pgboss.job WHERE name = 'fan_out' AND start_after > now()`;
  assert.equal(await server.db.value(waiting), 0);
  await queueEmptied(server.db);
  assert.deepEqual(mailsTo(addresses), Array(210).fill(1));
});

test('the invitations of an import that was cut short go after a restart, unless revoked', async () => {
  const { addresses, families, save } = await planSchool(3);
  await server.db.transaction(async (tx) => {
    await save(tx, families);
    await tx.run('DELETE FROM invites WHERE destination = $1', [addresses[1]]);
  });
  await server.restart();
  await hurryQueue(server.db);
  assert.deepEqual(mailsTo(addresses), [1, 0, 1]);
});
