import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { HostError } from '../platform/hostError.js';
import { startServer } from '../server.js';
import { withDatabase, withServices } from '../services.js';
import { checkAddress, checkSms, checkStorage } from './checks.js';
import { runErrand } from './errands.js';

async function serve(config) {
  const server = await startServer(config);
  const stopAsked = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)),
  );
  console.log(`\nCommunity Contact Network is ready: ${config.PUBLIC_URL}`);
  if (!config.SMTP_URL) console.log('No mail server is set, so sign-in codes and invitations appear here.');
  await stopAsked;
  await server.close();
}

/** A command run from the wrong folder would otherwise make a new database there. */
async function requireInstallation({ DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL || (await readdir(DATA_DIR)).length > 0) return;
  throw new HostError(`DATA_DIR (${DATA_DIR}) is empty. Run this in the server's folder, with its settings.`);
}

async function backup(config, file) {
  await requireInstallation(config);
  const { files, lostFiles } = await runErrand(config, withDatabase, 'writeBackup', path.resolve(file));
  console.log(`Backed up to ${file}. Stored files: ${files}.`);
  if (lostFiles.length === 0) return;
  console.error(
    `These stored files are missing from DATA_DIR, and so from the backup: ${lostFiles.join(', ')}`,
  );
  process.exitCode = 1;
}

async function restore(config, file) {
  const { restoreBackup } = await import('./backup/restore.js');
  const { createdAt } = await withDatabase(config, (services) => restoreBackup(services, file));
  console.log(`Restored the backup of ${createdAt}.`);
}

async function doctor(config) {
  const { checkMail } = await import('../platform/messages/mailCheck.js');
  const checks = {
    Database: () => runErrand(config, withDatabase, 'checkDatabase'),
    Storage: () => checkStorage(config),
    Mail: () => checkMail(config),
    SMS: () => checkSms(config),
    Sending: () => runErrand(config, withDatabase, 'checkSending'),
    Address: () => checkAddress(config),
  };
  let failed = false;
  for (const [name, check] of Object.entries(checks)) {
    try {
      console.log(`ok      ${name}: ${await check()}`);
    } catch (error) {
      console.log(`FAILED  ${name}: ${error.message}`);
      failed = true;
    }
  }
  process.exitCode = failed ? 1 : 0;
}

async function appoint(config, community, contact) {
  await requireInstallation(config);
  const { name, destination } = await runErrand(config, withServices, 'appointAdministrator', {
    community,
    contact,
  });
  console.log(`${destination} is now an administrator of ${JSON.stringify(name)}, and can sign in.`);
}

async function trust(config, community) {
  await requireInstallation(config);
  const { name, released } = await runErrand(config, withServices, 'trustCommunity', community);
  console.log(`${JSON.stringify(name)} is trusted, and sends freely. Held messages now queued: ${released}.`);
}

async function demo(config) {
  const { fillWithDemo } = await import('./demo/index.js');
  const { administrator, leader, member } = await fillWithDemo(config);
  console.log(`The demo is ready. Start the server without SMTP_URL, and sign in as`);
  console.log(
    `  ${administrator}  (administrator)\n  ${leader}  (class leader)\n  ${member}  (parent of two)`,
  );
}

export const COMMANDS = {
  serve: { run: serve, takes: [], does: 'Serve the API, the socket and the web app' },
  backup: { run: backup, takes: ['FILE'], does: 'Write the database and stored files to one archive' },
  restore: { run: restore, takes: ['FILE'], does: 'Fill an empty installation from an archive' },
  doctor: { run: doctor, takes: [], does: 'Check the database, storage, mail and what is held up' },
  appoint: { run: appoint, takes: ['COMMUNITY', 'CONTACT'], does: 'Give a community a new administrator' },
  trust: { run: trust, takes: ['COMMUNITY'], does: "Lift a community's sending allowance" },
  demo: { run: demo, takes: [], does: 'Fill an empty database with an invented PTA' },
};
