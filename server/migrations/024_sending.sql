-- A community that the host has not trusted has a small sending allowance. Those from before it began have none.
ALTER TABLE communities ADD COLUMN trusted boolean NOT NULL DEFAULT true;
ALTER TABLE communities ALTER COLUMN trusted SET DEFAULT false;

-- A row for each mail counted in the last day. It outlives its community, so deleting one earns nothing back.
CREATE TABLE allowance_uses (
  community_id uuid NOT NULL,
  used_at timestamptz(3) NOT NULL DEFAULT now()
);

-- Jobs that wait for trust, or for another day's allowance, before they join the queue.
CREATE TABLE held_messages (
  id bigserial PRIMARY KEY,
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  lane text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('email', 'sms')),
  kind text NOT NULL,
  payload jsonb NOT NULL,
  UNIQUE (community_id, channel, kind, payload)
);

-- A row while the host's mail server or SMS relay is at fault.
CREATE TABLE gateway_faults (
  channel text PRIMARY KEY CHECK (channel IN ('email', 'sms')),
  reason text NOT NULL,
  -- The lane that tried last.
  lane text NOT NULL,
  since timestamptz(3) NOT NULL DEFAULT now(),
  tried_at timestamptz(3) NOT NULL DEFAULT now(),
  next_try_at timestamptz(3) NOT NULL
);

ALTER TABLE codes
  -- Those of earlier tries at sending, which may have arrived though the gateway never said so.
  ADD COLUMN earlier_hashes text[] NOT NULL DEFAULT '{}',
  ADD COLUMN outcome text CHECK (outcome IN ('sent', 'failed')),
  ADD COLUMN failure text;

-- A round is queued in pieces, in the order of membership ids.
ALTER TABLE delivery_rounds
  ADD COLUMN queued_up_to uuid,
  ADD COLUMN finished boolean NOT NULL DEFAULT true;

-- Those to whom each post is sent now, with how to reach them and what they have yet to do.
CREATE VIEW post_recipients AS
SELECT mp.post_id, mp.membership_id, mp.community_id, m.user_id, u.language,
  coalesce(u.email, u.phone) AS destination,
  p.urgent OR p.type = 'safety' OR s.messages IS NOT false AS takes_messages,
  p.urgent OR p.type = 'safety' OR s.push IS NOT false AS takes_push,
  (SELECT true FROM post_reads WHERE post_id = mp.post_id AND membership_id = mp.membership_id) IS NULL AS unread,
  mp.awaited AS unanswered
FROM member_posts mp
JOIN posts p ON p.id = mp.post_id
JOIN communities c ON c.id = mp.community_id AND c.deleted_at IS NULL
JOIN memberships m ON m.id = mp.membership_id
JOIN users u ON u.id = m.user_id
LEFT JOIN notification_settings s ON s.membership_id = m.id
WHERE mp.targeted;
