/** When two entries turn out to be one person, what was addressed to either, or read by either, is theirs. */
export async function followMergedMembers(services, tx, { kind, merges }) {
  if (kind !== 'member') return;
  const values = [merges.map(({ fromId }) => fromId), merges.map(({ intoId }) => intoId)];
  await tx.run(
    `WITH moved AS (
       DELETE FROM post_members USING unnest($1::uuid[], $2::uuid[]) AS merged (from_id, into_id)
       WHERE membership_id = from_id RETURNING community_id, post_id, into_id)
     INSERT INTO post_members (community_id, post_id, membership_id) SELECT * FROM moved ON CONFLICT DO NOTHING`,
    values,
  );
  // Copied, since a closed post's results still list the old entry.
  await tx.run(
    `INSERT INTO post_reads (community_id, post_id, membership_id, read_at, entered_by)
     SELECT community_id, post_id, into_id, read_at, entered_by
     FROM post_reads JOIN unnest($1::uuid[], $2::uuid[]) AS merged (from_id, into_id) ON membership_id = from_id
     ON CONFLICT DO NOTHING`,
    values,
  );
}
