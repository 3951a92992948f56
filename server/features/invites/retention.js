const LONG_AGO = `now() - interval '90 days'`;

/** Invites and requests hold the names and addresses of people who may never join, so they are not kept for ever. */
export async function forgetStaleInvites({ db }) {
  await db.run(`DELETE FROM invites WHERE accepted_by IS NULL AND expires_at < ${LONG_AGO}`);
  await db.run(`DELETE FROM join_requests WHERE created_at < ${LONG_AGO}`);
  await db.run(`DELETE FROM join_links WHERE revoked_at < ${LONG_AGO}`);
  await db.run(`DELETE FROM declined_applicants WHERE declined_at < now() - interval '1 year'`);
}
