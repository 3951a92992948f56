CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  phone text UNIQUE,
  language text NOT NULL DEFAULT 'ja' CHECK (language IN ('ja', 'en')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (email IS NOT NULL OR phone IS NOT NULL)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  destination text NOT NULL,
  -- The account that wants to add this destination; null for a sign-in.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  asker_hash text NOT NULL,
  -- Null until the sending worker mints the code.
  code_hash text,
  tries integer NOT NULL DEFAULT 0,
  asker_tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON codes (destination);
CREATE INDEX ON codes (user_id) WHERE user_id IS NOT NULL;
