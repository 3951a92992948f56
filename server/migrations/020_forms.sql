ALTER TABLE posts
  -- [{id, label, kind, required, options: [{id, label, capacity, needsHelp}]}], in the order shown.
  ADD COLUMN questions jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN answer_per text NOT NULL DEFAULT 'member' CHECK (answer_per IN ('member', 'household', 'child')),
  -- {numerator, denominator, moreThan}: the share of its respondents who must vote.
  ADD COLUMN quorum jsonb,
  ADD COLUMN by_leader boolean NOT NULL DEFAULT false,
  ADD COLUMN leaders_help boolean NOT NULL DEFAULT false,
  -- After the close, the audience may see the counts.
  ADD COLUMN counts_shown boolean NOT NULL DEFAULT false,
  -- It has rows in `post_members`.
  ADD COLUMN to_chosen_people boolean NOT NULL DEFAULT false,
  -- {date, time, endTime, place}, on the community's clocks.
  ADD COLUMN event jsonb,
  ADD COLUMN language text,
  ADD COLUMN remind_before_deadline boolean NOT NULL DEFAULT false,
  ADD COLUMN revision integer NOT NULL DEFAULT 1,
  DROP CONSTRAINT posts_held_because_check,
  ADD CHECK (held_because IN ('deadline_passed', 'too_few_voters', 'group_archived', 'nobody_addressed', 'author_not_allowed'));
CREATE INDEX posts_by_event ON posts (community_id, (event->>'date')) WHERE event IS NOT NULL;

UPDATE posts SET questions = jsonb_build_array(jsonb_build_object(
  'id', gen_random_uuid(), 'label', '', 'kind', CASE WHEN multi_select THEN 'multiple' ELSE 'single' END,
  'required', true, 'options', (
    SELECT jsonb_agg(listed.option || '{"capacity": null, "needsHelp": false}' ORDER BY place)
    FROM jsonb_array_elements(options) WITH ORDINALITY AS listed (option, place))))
WHERE options <> '[]';

ALTER TABLE posts DROP COLUMN options, DROP COLUMN multi_select;
ALTER TABLE posts ADD COLUMN options jsonb GENERATED ALWAYS AS (coalesce(questions->0->'options', '[]')) STORED;

-- The people whom a post was addressed to by name.
CREATE TABLE post_members (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_members (membership_id);
