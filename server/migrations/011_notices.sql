CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigserial,
  community_id uuid NOT NULL,
  sender_membership_id uuid NOT NULL,
  client_id uuid,
  reason text NOT NULL CHECK (reason IN ('absent', 'late', 'early_leave', 'other')),
  target_name text NOT NULL,
  target_key text NOT NULL,
  date date NOT NULL,
  time text,
  note text NOT NULL DEFAULT '',
  checked boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (sender_membership_id, client_id),
  FOREIGN KEY (community_id, sender_membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON notices (community_id, position);
CREATE INDEX ON notices (community_id, position) WHERE NOT checked;
CREATE INDEX ON notices (sender_membership_id, position);
CREATE INDEX ON notices (community_id, date);
