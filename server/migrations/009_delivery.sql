-- One token for each signed-in device, so that signing out ends its notifications.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web'))
);

-- A member without a row has everything on.
CREATE TABLE notification_settings (
  community_id uuid NOT NULL,
  membership_id uuid PRIMARY KEY,
  push boolean NOT NULL,
  messages boolean NOT NULL,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);

-- Each time that a post was sent out: at publication, after an edit, or as a reminder.
CREATE TABLE delivery_rounds (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  occasion text NOT NULL CHECK (occasion IN ('new', 'edited', 'unread', 'unanswered')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON delivery_rounds (post_id);

-- The latest message about a post to each member.
CREATE TABLE deliveries (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  occasion text NOT NULL,
  -- The round whose message is waiting. A later round takes its place, so an outage piles nothing up.
  queued_round_id uuid,
  outcome text CHECK (outcome IN ('sent', 'failed', 'opted_out')),
  failure text,
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON deliveries (membership_id);
