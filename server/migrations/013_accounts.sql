CREATE TABLE expenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  date date NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  category text NOT NULL,
  memo text NOT NULL DEFAULT '',
  receipt_key uuid UNIQUE,
  created_by uuid NOT NULL,
  client_id text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (created_by, client_id),
  FOREIGN KEY (community_id, created_by) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, receipt_key) REFERENCES stored_files (community_id, id)
    ON DELETE SET NULL (receipt_key)
);
CREATE INDEX ON expenses (community_id, date, created_at, id);
