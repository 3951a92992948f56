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

-- Videos that are already stored still hold their position. The server goes through these files once.
ALTER TABLE stored_files ADD may_hold_location boolean NOT NULL DEFAULT true;
ALTER TABLE stored_files ALTER may_hold_location SET DEFAULT false;
CREATE INDEX ON stored_files (id) WHERE may_hold_location;

ALTER TABLE notices
  ADD child_id uuid,
  ADD withdrawn_at timestamptz(3),
  ADD revision integer NOT NULL DEFAULT 1,
  ADD FOREIGN KEY (community_id, child_id) REFERENCES children (community_id, id) ON DELETE SET NULL (child_id);
CREATE INDEX ON notices (child_id) WHERE child_id IS NOT NULL;

-- An administrator without a row here is sent new notices by mail.
CREATE TABLE notice_settings (
  community_id uuid NOT NULL,
  membership_id uuid PRIMARY KEY,
  mail boolean NOT NULL,
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE
);
