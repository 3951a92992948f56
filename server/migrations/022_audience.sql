-- Whom a post is addressed to, whom it counts and who can see it, written once for every query to use.
-- The planner inlines these functions, so they cost no more than the same SQL written out.
--
-- Two habits keep a lookup a lookup before there are statistics; posts/rowsRead.test.js holds them to it.
-- OFFSET 0 stops the planner from first collecting every post that a group ever had, and `status || ''` from
-- walking a whole community along one of the indexes of active people, which it takes to be nearly empty.

CREATE FUNCTION is_out(published_at timestamptz, retracted_at timestamptz) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$ SELECT published_at IS NOT NULL AND retracted_at IS NULL $$;

-- A post is closed from its deadline on, even before the closing task has come round.
CREATE FUNCTION is_open(status text, deadline timestamptz) RETURNS boolean
LANGUAGE sql STABLE AS $$ SELECT status = 'open' AND (deadline IS NULL OR deadline > statement_timestamp()) $$;

-- Every post beside every active member of its community.
CREATE VIEW post_member_pairs AS
SELECT p.id AS post_id, p.community_id, p.type, p.answer_per, p.anonymous, p.by_leader, p.audience_all,
  p.to_chosen_people, p.pinned, p.event_start,
  p.status, p.deadline, p.scheduled_for, p.published_at, p.retracted_at, p.feed_position, p.search_key,
  m.id AS membership_id, m.household_id, m.role, m.joined_at, m.user_id IS NOT NULL AS has_account,
  p.audience_all
    OR EXISTS (
      SELECT FROM post_groups WHERE post_id = p.id
        AND group_id = ANY(ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = m.id)) OFFSET 0)
    OR p.to_chosen_people AND EXISTS (
      SELECT FROM post_members WHERE post_id = p.id AND membership_id = m.id OFFSET 0) AS addressed,
  -- They have moved out of the household whose ballot stands for them, and bring none to their new one.
  p.type = 'vote' AND p.answer_per = 'household' AND (
    SELECT household_id <> m.household_id FROM ballot_households WHERE post_id = p.id AND membership_id = m.id
  ) IS TRUE AS has_left_ballot
FROM posts p JOIN memberships m ON m.community_id = p.community_id AND m.status || '' = 'active';

-- Those to whom a post is addressed. It is sent to the ones with an account.
CREATE FUNCTION post_audience(post uuid) RETURNS TABLE (membership_id uuid, household_id uuid, has_account boolean)
LANGUAGE sql STABLE AS $$
  SELECT membership_id, household_id, has_account FROM post_member_pairs WHERE post_id = post AND addressed
$$;

-- Those whom a post asks now: members, households or children. Nobody can cast another's secret ballot,
-- so an anonymous vote asks only where there is an account. A query that names their `kind` runs only that part.
CREATE FUNCTION post_respondents(post uuid) RETURNS TABLE (respondent_id uuid, household_id uuid, kind text)
LANGUAGE sql STABLE AS $$
  SELECT membership_id, household_id, 'member' FROM post_member_pairs
  WHERE post_id = post AND answer_per = 'member' AND addressed AND (has_account OR NOT anonymous)
  UNION ALL
  SELECT household_id, household_id, 'household' FROM post_member_pairs
  WHERE post_id = post AND answer_per = 'household' AND addressed AND (has_account OR NOT anonymous)
    AND NOT has_left_ballot
  GROUP BY household_id
  UNION ALL
  SELECT c.id, c.household_id, 'child'
  FROM posts p JOIN children c ON c.community_id = p.community_id AND c.status || '' = 'active'
  WHERE p.id = post AND p.answer_per = 'child'
    AND (p.type <> 'vote' OR (SELECT has_ballot FROM child_ballots WHERE post_id = p.id AND child_id = c.id) IS NOT FALSE)
    AND EXISTS (
    SELECT FROM memberships adult
    WHERE adult.household_id = c.household_id AND adult.status = 'active'
      AND (adult.user_id IS NOT NULL OR NOT p.anonymous)
      AND (p.audience_all
        OR EXISTS (SELECT FROM child_groups JOIN post_groups USING (group_id) WHERE child_id = c.id AND post_id = p.id OFFSET 0)
        OR EXISTS (SELECT FROM post_members WHERE post_id = p.id AND membership_id = adult.id OFFSET 0))
    OFFSET 0)
$$;

-- What a post shows of a response.
CREATE FUNCTION shown_of(r responses)
RETURNS TABLE ("optionIds" uuid[], written jsonb, comment text, via text, "savedBy" json, revision integer, "updatedAt" text)
LANGUAGE sql STABLE AS $$
  SELECT r.option_ids, r.written, r.comment, r.via,
    CASE WHEN r.saved_by IS NOT NULL THEN (
      SELECT json_build_object('id', id, 'name', display_name) FROM memberships WHERE id = r.saved_by) END,
    r.revision, to_char(r.updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
$$;

-- The same respondents, each with a name, groups and any response: whole, or only what is shown of it.
CREATE FUNCTION respondents_with_responses(post uuid)
RETURNS TABLE (id uuid, household_id uuid, kind text, name text, sort_key text, has_account boolean, group_ids uuid[],
  response json, shown_response json)
LANGUAGE sql STABLE AS $$
  SELECT asked.respondent_id, asked.household_id, asked.kind, who.name, who.sort_key, who.has_account,
    ARRAY(
      SELECT group_id FROM membership_groups WHERE membership_id = asked.respondent_id
      UNION ALL
      SELECT group_id FROM child_groups WHERE child_id = asked.respondent_id
      UNION ALL
      SELECT unnest(ARRAY(SELECT group_id FROM membership_groups WHERE membership_id = adult.id))
      FROM memberships adult WHERE adult.household_id = asked.respondent_id AND adult.status = 'active'),
    (SELECT row_to_json(response) FROM (
      SELECT shown.*, id, browser_hash AS "browserHash", created_at AS "createdAt" FROM responses r, shown_of(r) shown
      WHERE post_id = post AND respondent_id = asked.respondent_id) response),
    (SELECT row_to_json(shown) FROM responses r, shown_of(r) shown
      WHERE post_id = post AND respondent_id = asked.respondent_id)
  FROM post_respondents(post) asked, LATERAL (
    SELECT display_name AS name, sort_key, user_id IS NOT NULL AS has_account
    FROM memberships WHERE kind = 'member' AND id = asked.respondent_id
    UNION ALL
    SELECT name, sort_key, false FROM children WHERE kind = 'child' AND id = asked.respondent_id
    UNION ALL
    (SELECT coalesce(nullif((SELECT name FROM households WHERE id = household_id), ''), display_name), sort_key, false
      FROM memberships WHERE household_id = asked.respondent_id AND status = 'active' ORDER BY listing_order)
    LIMIT 1) who
$$;

CREATE INDEX memberships_by_household ON memberships (community_id, household_id);
CREATE INDEX children_by_household ON children (community_id, household_id);

-- The posts that each member can see, and how each stands with them. Administrators see those addressed to
-- others too, and leaders the scheduled ones that are theirs to manage.
-- Reads and responses are looked up by scalar subqueries, as NOT EXISTS may be planned as a scan of them all.
CREATE VIEW member_posts AS
SELECT post_id, membership_id, community_id, household_id, type, answer_per, pinned, event_start, scheduled_for,
  feed_position, search_key, targeted,
  -- A newcomer is asked to read the last month's posts, not the archive.
  targeted AND published_at > joined_at - interval '30 days' AND (
    SELECT true FROM post_reads WHERE post_id = pair.post_id AND membership_id = pair.membership_id
  ) IS NULL AS unread,
  -- A recruitment puts no badge on anyone, though they can be reminded of it.
  type <> 'recruitment' AND awaited AS unanswered, awaited
FROM post_member_pairs pair,
  -- Whoever else can see a post that is out is in its audience, so only administrators need a second look.
  LATERAL (SELECT published_at IS NOT NULL AND (role <> 'admin' OR addressed) AS targeted) standing,
  LATERAL (
    SELECT type <> 'announcement' AND is_open(status, deadline) AND targeted AND NOT has_left_ballot AND CASE answer_per
      WHEN 'child' THEN EXISTS (
        SELECT FROM post_respondents(pair.post_id) child WHERE kind = 'child' AND child.household_id = pair.household_id
          AND (SELECT true FROM responses WHERE post_id = pair.post_id AND respondent_id = child.respondent_id) IS NULL
        OFFSET 0)
      ELSE (
        SELECT true FROM responses WHERE post_id = pair.post_id
          AND respondent_id = CASE answer_per WHEN 'member' THEN pair.membership_id ELSE pair.household_id END
      ) IS NULL
    END AS awaited) answering
WHERE retracted_at IS NULL AND CASE
  WHEN role = 'admin' THEN true
  WHEN published_at IS NOT NULL THEN addressed
  ELSE by_leader AND NOT (audience_all OR to_chosen_people OR anonymous)
    AND ARRAY(SELECT group_id FROM post_groups WHERE post_id = pair.post_id)
      <@ ARRAY(SELECT group_id FROM group_leaders WHERE membership_id = pair.membership_id)
END;

-- How many of the latest thousand posts to a member they have not read. It stops at 100, which shows as "99+".
CREATE FUNCTION unread_count(community uuid, membership uuid) RETURNS bigint
LANGUAGE sql STABLE AS $$
  SELECT count(*) FROM (
    SELECT FROM (
      SELECT unread FROM member_posts
      WHERE community_id = community AND membership_id = membership AND feed_position IS NOT NULL AND targeted
      ORDER BY feed_position DESC LIMIT 1000
    ) latest WHERE unread LIMIT 100) unread_posts
$$;
