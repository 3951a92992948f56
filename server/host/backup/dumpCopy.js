import { openDatabase } from '../../platform/database/index.js';
import { createLog } from '../../platform/log.js';
import { asScript } from '../../platform/runScript.js';
import { dumpTables } from './dumpTables.js';

// Dumps the copy of an embedded database that is in the workspace, while the server carries on with its own.
await asScript(async (workspace) => {
  const db = await openDatabase({ DATA_DIR: workspace }, createLog('silent'));
  await db.snapshot((tx) => dumpTables(tx, db.engine, workspace));
  await db.close();
});
