-- The revision that a response had when it was withdrawn. The respondent's next one counts on from it, so that a
-- screen still showing the old response cannot pass for up to date.
CREATE TABLE withdrawn_responses (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  respondent_id uuid NOT NULL,
  revision integer NOT NULL,
  PRIMARY KEY (post_id, respondent_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE
);
