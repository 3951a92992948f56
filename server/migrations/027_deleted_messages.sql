-- A deleted message keeps its row, emptied, so that sending it again cannot bring it back.
ALTER TABLE messages ADD COLUMN deleted_at timestamptz(3);
CREATE INDEX ON messages (room_id, deleted_at) WHERE deleted_at IS NOT NULL;
