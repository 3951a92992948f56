CREATE SEQUENCE feed_positions;

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  author_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('announcement', 'survey', 'vote', 'recruitment', 'safety')),
  title text NOT NULL,
  body text NOT NULL DEFAULT '',
  audience_all boolean NOT NULL,
  -- [{id, label}], in the order shown.
  options jsonb NOT NULL DEFAULT '[]',
  multi_select boolean NOT NULL DEFAULT false,
  anonymous boolean NOT NULL DEFAULT false,
  capacity integer CHECK (capacity > 0),
  deadline timestamptz(3),
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  urgent boolean NOT NULL DEFAULT false,
  pinned boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Null once the post has gone out.
  scheduled_for timestamptz(3),
  -- Why it could not go out at that time; it then waits for an administrator.
  held_because text CHECK (held_because IN ('deadline_passed', 'too_few_voters')),
  -- Both are null while the post is scheduled.
  published_at timestamptz(3),
  feed_position bigint,
  closed_at timestamptz(3),
  retracted_at timestamptz(3),
  edited_at timestamptz(3),
  -- The sender's own id for the post and a hash of what came with it, which tell a retry from a new post.
  client_id uuid,
  client_digest text,
  search_key text NOT NULL DEFAULT '',
  UNIQUE (community_id, client_id),
  UNIQUE (community_id, id),
  FOREIGN KEY (community_id, author_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON posts (community_id, feed_position);
CREATE INDEX ON posts (community_id, type, feed_position);
CREATE INDEX posts_pinned ON posts (community_id, feed_position) WHERE pinned;
CREATE INDEX posts_open_questions ON posts (community_id, feed_position)
  WHERE status = 'open' AND type IN ('survey', 'vote', 'safety');
CREATE INDEX ON posts (deadline) WHERE status = 'open' AND deadline IS NOT NULL AND retracted_at IS NULL;
CREATE INDEX ON posts (scheduled_for) WHERE scheduled_for IS NOT NULL AND retracted_at IS NULL;
CREATE INDEX ON posts (author_id);

CREATE TABLE post_groups (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (post_id, group_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_groups (group_id, post_id);

CREATE TABLE post_reads (
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  read_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, membership_id),
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_reads (membership_id);

CREATE TABLE post_attachments (
  file_id uuid PRIMARY KEY,
  community_id uuid NOT NULL,
  post_id uuid NOT NULL,
  position integer NOT NULL,
  FOREIGN KEY (community_id, file_id) REFERENCES stored_files (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, post_id) REFERENCES posts (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON post_attachments (post_id);
