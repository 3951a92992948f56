-- Every community and every group has a room, which shares its id.
CREATE VIEW chat_rooms AS
  SELECT id, id AS community_id, NULL::uuid AS group_id, name, false AS archived, -1 AS position FROM communities
  UNION ALL
  SELECT id, community_id, id, name, archived_at IS NOT NULL, position FROM groups;

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigserial,
  community_id uuid NOT NULL,
  group_id uuid,
  room_id uuid NOT NULL CHECK (room_id = coalesce(group_id, community_id)),
  sender_membership_id uuid NOT NULL,
  client_id uuid NOT NULL,
  text text NOT NULL,
  -- Freeing the file's space clears the key and leaves the flag, so the message can say what happened.
  attachment_key uuid,
  has_attachment boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (sender_membership_id, client_id),
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, sender_membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, attachment_key) REFERENCES stored_files (community_id, id)
    ON DELETE SET NULL (attachment_key)
);
CREATE INDEX ON messages (room_id, position);
CREATE INDEX ON messages (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON messages (attachment_key) WHERE attachment_key IS NOT NULL;

CREATE TABLE read_marks (
  community_id uuid NOT NULL,
  room_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  -- The position of the newest message read.
  position bigint NOT NULL,
  last_read_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (membership_id, room_id),
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON read_marks (room_id, position);
