ALTER TABLE folders
  ADD revision integer NOT NULL DEFAULT 1,
  -- Rises whenever a file or folder is added anywhere below.
  ADD content_revision integer NOT NULL DEFAULT 1,
  ADD client_id uuid,
  ADD UNIQUE (community_id, client_id);

ALTER TABLE expenses
  ADD revision integer NOT NULL DEFAULT 1,
  -- The revision that the request with this client id last wrote.
  ADD client_revision integer NOT NULL DEFAULT 1;

ALTER TABLE stored_files ADD client_id uuid;
CREATE INDEX ON stored_files (uploader_id, client_id) WHERE client_id IS NOT NULL;
