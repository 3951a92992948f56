import { prepared } from '../../platform/database/queries.js';

const ADD_ENTRY = prepared(
  'INSERT INTO action_log (community_id, actor_id, subject_id, action, details) VALUES ($1, $2, $3, $4, $5)',
);

/**
 * Records what `actor` (`{id, communityId}`) did, worded by `actions.ACTION` in the catalogue.
 * People go in `subjectId`, never in `details`, so that deleting an account takes the name out of the log.
 */
export const logAction = (tx, actor, action, { subjectId, ...details } = {}) =>
  tx.send(ADD_ENTRY, [actor.communityId, actor.id, subjectId, action, details]);

/** One entry for each person that the action was done to. */
export const logForEach = (tx, actor, action, subjectIds) =>
  tx.run(
    'INSERT INTO action_log (community_id, actor_id, action, subject_id) SELECT $1, $2, $3, unnest($4::uuid[])',
    [actor.communityId, actor.id, action, subjectIds],
  );
