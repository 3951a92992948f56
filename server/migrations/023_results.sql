-- A respondent may be a member, a household or a child. None is ever deleted while its community lives, and
-- these two tables are filled only from a post's own respondents, so the key to the post is the one they need.
ALTER TABLE anonymous_audiences DROP CONSTRAINT anonymous_audiences_community_id_membership_id_fkey;
ALTER TABLE anonymous_audiences RENAME COLUMN membership_id TO respondent_id;
DROP INDEX anonymous_audiences_membership_id_idx;

ALTER TABLE frozen_rolls DROP CONSTRAINT frozen_rolls_community_id_membership_id_fkey;
DROP INDEX frozen_rolls_membership_id_idx;
ALTER TABLE frozen_rolls RENAME TO frozen_respondents;
ALTER INDEX frozen_rolls_pkey RENAME TO frozen_respondents_pkey;
ALTER TABLE frozen_respondents RENAME COLUMN membership_id TO respondent_id;
ALTER TABLE frozen_respondents RENAME COLUMN name_key TO sort_key;
ALTER TABLE frozen_respondents
  -- `frozen_results` has the names.
  DROP COLUMN group_names,
  -- Only a member has these.
  ALTER COLUMN role DROP NOT NULL,
  ALTER COLUMN joined_at DROP NOT NULL,
  ADD COLUMN reading text NOT NULL DEFAULT '',
  ADD COLUMN class_number integer,
  ADD COLUMN reach text DEFAULT 'account',
  ADD COLUMN household_id uuid,
  ADD COLUMN household_name text NOT NULL DEFAULT '',
  ADD COLUMN household_number text NOT NULL DEFAULT '',
  -- Whose name and reading the household went by, unless that is the respondent. Erasing them must find this row.
  ADD COLUMN first_adult_id uuid,
  -- The adults who were told for this respondent; null where that is the respondent alone.
  ADD COLUMN adult_ids uuid[];
CREATE INDEX ON frozen_respondents (first_adult_id) WHERE first_adult_id IS NOT NULL;
CREATE INDEX ON frozen_results (community_id);

-- A group that is archived after a post has gone out stays in its results. For the posts that are out already,
-- that holds from now on, so that an upgrade changes none of theirs.
ALTER TABLE posts ADD COLUMN groups_kept_since timestamptz(3);
UPDATE posts SET groups_kept_since = now() WHERE status = 'open' AND published_at IS NOT NULL;

CREATE TABLE reminders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  -- The sender's own id for it, so that a repeat gets the first reply.
  client_id uuid,
  who text NOT NULL CHECK (who IN ('unread', 'unanswered')),
  -- A leader's groups; null when it was for the whole audience.
  group_ids uuid[],
  before_deadline boolean NOT NULL DEFAULT false,
  -- Both are null for an anonymous vote.
  reminded integer,
  unreachable integer,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON reminders (post_id);
CREATE UNIQUE INDEX reminders_once_before_deadline ON reminders (post_id) WHERE before_deadline;

INSERT INTO reminders (community_id, post_id, who, created_at)
SELECT p.community_id, p.id, sent.occasion, sent.created_at FROM delivery_rounds sent JOIN posts p ON p.id = sent.post_id
WHERE sent.occasion IN ('unread', 'unanswered');
