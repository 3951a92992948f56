CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  parent_id uuid,
  name text NOT NULL,
  name_key text NOT NULL,
  access text NOT NULL CHECK (access IN ('all', 'password', 'admin_only')),
  password_hash text CHECK ((password_hash IS NOT NULL) = (access = 'password')),
  UNIQUE (community_id, id),
  CONSTRAINT folders_name UNIQUE NULLS NOT DISTINCT (community_id, parent_id, name_key),
  FOREIGN KEY (community_id, parent_id) REFERENCES folders (community_id, id) ON DELETE CASCADE
);

CREATE TABLE folder_files (
  community_id uuid NOT NULL,
  folder_id uuid NOT NULL,
  file_id uuid PRIMARY KEY,
  FOREIGN KEY (community_id, folder_id) REFERENCES folders (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, file_id) REFERENCES stored_files (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON folder_files (folder_id);
