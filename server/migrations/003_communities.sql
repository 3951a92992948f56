CREATE TABLE communities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  type text NOT NULL CHECK (
    type IN ('pta', 'parent_group', 'neighbourhood', 'childcare', 'cram_school', 'sports_club', 'other')
  ),
  time_zone text NOT NULL DEFAULT 'Asia/Tokyo',
  fiscal_start_month integer NOT NULL DEFAULT 4 CHECK (fiscal_start_month BETWEEN 1 AND 12),
  storage_used_bytes bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
  storage_limit_bytes bigint NOT NULL DEFAULT 104857600,
  -- A hash of the registrant and their client's id, so that a retry finds the community it made.
  registration_key text UNIQUE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3)
);
CREATE INDEX ON communities (deleted_at) WHERE deleted_at IS NOT NULL;
