CREATE TABLE stored_files (
  id uuid PRIMARY KEY,
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('file', 'post', 'chat', 'receipt')),
  name text NOT NULL,
  mime_type text NOT NULL,
  size_bytes integer NOT NULL CHECK (size_bytes >= 0),
  uploader_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (community_id, id),
  FOREIGN KEY (community_id, uploader_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON stored_files (community_id, size_bytes, id);
CREATE INDEX ON stored_files (uploader_id);

-- Bytes on disk that no stored file owns: an upload not yet kept, or a deleted file not yet erased.
-- They are erased once due, so a process killed between disk and database leaves nothing behind.
CREATE TABLE loose_files (
  id uuid PRIMARY KEY,
  community_id uuid NOT NULL,
  due_at timestamptz NOT NULL DEFAULT now()
);

-- A trigger, so that rows deleted by a cascade give back their space and bytes too.
CREATE FUNCTION release_stored_files() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE communities c SET storage_used_bytes = storage_used_bytes - freed.bytes
  FROM (SELECT community_id, sum(size_bytes) AS bytes FROM deleted GROUP BY community_id) freed
  WHERE c.id = freed.community_id;
  INSERT INTO loose_files (id, community_id) SELECT id, community_id FROM deleted;
  RETURN NULL;
END $$;

CREATE TRIGGER release_stored_files AFTER DELETE ON stored_files
REFERENCING OLD TABLE AS deleted FOR EACH STATEMENT EXECUTE FUNCTION release_stored_files();
