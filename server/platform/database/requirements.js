import { HostError } from '../hostError.js';

const OLDEST_VERSION = 15;
// SQL_ASCII keeps bytes as they come. The others lack characters: EUC_JP has no 𠮷, and no emoji.
const WHOLE_ENCODINGS = ['UTF8', 'SQL_ASCII'];

/** Refuses a database that would fail later, and gives its PostgreSQL version. */
export async function requireSuitableDatabase(db) {
  const { version, encoding, mayCreate } = await db.one(
    `SELECT current_setting('server_version_num')::integer / 10000 AS version,
       current_setting('server_encoding') AS encoding,
       has_database_privilege(current_database(), 'CREATE') AND has_schema_privilege('public', 'CREATE') AS may_create`,
  );
  const need = [
    version < OLDEST_VERSION && `PostgreSQL ${OLDEST_VERSION} or later, not ${version}`,
    !WHOLE_ENCODINGS.includes(encoding) && `a database in the UTF8 encoding, not ${encoding}`,
    !mayCreate && "a user who may create schemas and tables, such as the database's owner",
  ].find(Boolean);
  if (need) throw new HostError(`DATABASE_URL must name ${need}.`);
  return version;
}
