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
  ADD COLUMN event_start text GENERATED ALWAYS AS ((event->>'date') || ' ' || coalesce(event->>'time', '')) STORED,
  ADD COLUMN language text,
  ADD COLUMN remind_before_deadline boolean NOT NULL DEFAULT false,
  -- It goes out only if they still lead its groups. Null where an administrator scheduled it.
  ADD COLUMN scheduled_by_leader uuid,
  -- It was edited without its audience being notified again.
  ADD COLUMN correction_untold boolean NOT NULL DEFAULT false,
  ADD COLUMN search_key_outdated boolean NOT NULL DEFAULT false,
  ADD COLUMN revision integer NOT NULL DEFAULT 1,
  ADD FOREIGN KEY (community_id, scheduled_by_leader) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  DROP CONSTRAINT posts_held_because_check,
  ADD CHECK (held_because IN ('deadline_passed', 'too_few_voters', 'group_archived', 'nobody_addressed', 'author_not_allowed'));
CREATE INDEX ON posts (scheduled_by_leader) WHERE scheduled_by_leader IS NOT NULL;
CREATE INDEX ON posts (id) WHERE search_key_outdated;
CREATE INDEX posts_by_event ON posts (community_id, event_start) WHERE event_start IS NOT NULL;

UPDATE posts SET questions = jsonb_build_array(jsonb_build_object(
  'id', gen_random_uuid(), 'label', '', 'kind', CASE WHEN multi_select THEN 'multiple' ELSE 'single' END,
  'required', true, 'options', (
    SELECT jsonb_agg(listed.option || jsonb_build_object('capacity', NULL, 'needsHelp',
      type = 'safety' AND listed.option->>'label' IN ('けがをしている', '助けが必要', 'Injured', 'Need help')) ORDER BY place)
    FROM jsonb_array_elements(options) WITH ORDINALITY AS listed (option, place))))
WHERE options <> '[]';

UPDATE posts SET correction_untold = true WHERE edited_at IS NOT NULL AND status = 'open';

-- Search covers attachments' names. The server rewrites these keys, as SQL cannot normalise text in every database.
UPDATE posts SET search_key_outdated = true WHERE id IN (SELECT post_id FROM post_attachments);

ALTER TABLE posts DROP COLUMN options, DROP COLUMN multi_select;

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

CREATE VIEW unused_uploads AS
SELECT id, community_id, uploader_id, created_at FROM stored_files f
WHERE kind = 'post' AND NOT EXISTS (SELECT FROM post_attachments WHERE file_id = f.id);
