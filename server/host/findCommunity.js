import { isSameText } from '../../domain/text.js';
import { HostError } from '../platform/hostError.js';

/** The one community that the host means by a name or an id. */
export async function findCommunity(db, idOrName) {
  const communities = await db.rows(
    'SELECT id, name FROM communities WHERE deleted_at IS NULL ORDER BY name',
  );
  const byId = communities.filter(({ id }) => isSameText(id, idOrName));
  // A stranger can name theirs after another, or after its id, so a near match is as ambiguous as an exact one.
  const matches = byId.length > 0 ? byId : communities.filter(({ name }) => isSameText(name, idOrName));
  if (matches.length === 1) return matches[0];
  const choices = (matches.length > 0 ? matches : communities).map(
    ({ id, name }) => `\n  ${id}  ${JSON.stringify(name)}`,
  );
  throw new HostError(`"${idOrName}" does not name one community. Use an id:${choices.join('')}`);
}
