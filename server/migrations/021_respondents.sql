-- A response belongs to its respondent: a member, a household or a child, as the post's `answer_per` says.
ALTER TABLE responses DROP CONSTRAINT responses_pkey;
ALTER TABLE responses
  ALTER COLUMN membership_id DROP NOT NULL,
  ADD COLUMN household_id uuid,
  ADD COLUMN child_id uuid,
  ADD COLUMN respondent_id uuid GENERATED ALWAYS AS (coalesce(membership_id, household_id, child_id)) STORED,
  -- {questionId: number or text}. Choices are all in `option_ids`, as no two questions share an option.
  ADD COLUMN written jsonb NOT NULL DEFAULT '{}',
  -- The member who last saved it; null where that is the respondent.
  ADD COLUMN saved_by uuid,
  ADD COLUMN via text NOT NULL DEFAULT 'app' CHECK (via IN ('app', 'link', 'entered')),
  -- Of the key held by the browser that last saved it through a personal link; otherwise null.
  ADD COLUMN browser_hash text,
  ADD COLUMN revision integer NOT NULL DEFAULT 1,
  ADD CHECK (num_nonnulls(membership_id, household_id, child_id) = 1),
  ADD PRIMARY KEY (post_id, respondent_id),
  ADD FOREIGN KEY (community_id, household_id) REFERENCES households (community_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (community_id, child_id) REFERENCES children (community_id, id) ON DELETE CASCADE,
  ADD FOREIGN KEY (community_id, saved_by) REFERENCES memberships (community_id, id) ON DELETE CASCADE;
CREATE INDEX ON responses (household_id) WHERE household_id IS NOT NULL;
CREATE INDEX ON responses (child_id) WHERE child_id IS NOT NULL;
CREATE INDEX ON responses (saved_by) WHERE saved_by IS NOT NULL;

-- Who recorded that the member has read it; null where they did so themselves.
ALTER TABLE post_reads
  ADD COLUMN entered_by uuid,
  ADD FOREIGN KEY (community_id, entered_by) REFERENCES memberships (community_id, id) ON DELETE CASCADE;
CREATE INDEX ON post_reads (entered_by) WHERE entered_by IS NOT NULL;

-- The household whose one ballot in a vote stands for an adult, wherever they move while it is open.
CREATE TABLE ballot_households (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  household_id uuid NOT NULL,
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, household_id) REFERENCES households (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON ballot_households (membership_id);
CREATE INDEX ON ballot_households (household_id);

-- Whether a child whom their own household added, regrouped or removed during a vote by child has a ballot in it.
-- Any other child has one while the vote is addressed to them.
CREATE TABLE child_ballots (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  child_id uuid NOT NULL,
  has_ballot boolean NOT NULL,
  PRIMARY KEY (post_id, child_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, child_id) REFERENCES children (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON child_ballots (child_id);
