-- Households, children and memberships are never deleted while their community lives: results refer to them.
-- A household counts while it has an active adult.
CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  -- Empty while it goes by the name of its first adult.
  name text NOT NULL DEFAULT '',
  -- What the community's own roster calls it, such as 101.
  number text NOT NULL DEFAULT '',
  revision integer NOT NULL DEFAULT 1,
  -- Closed results may still name an entry that was merged away, so erasing has to find it.
  merged_into uuid,
  UNIQUE (community_id, id)
);
CREATE INDEX ON households (merged_into) WHERE merged_into IS NOT NULL;

-- An active membership without a user is someone who is listed: invited, or on paper.
ALTER TABLE memberships
  ADD COLUMN household_id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN reading text NOT NULL DEFAULT '',
  ADD COLUMN reading_key text NOT NULL DEFAULT '',
  ADD COLUMN sort_key text GENERATED ALWAYS AS (coalesce(nullif(reading_key, ''), name_key)) STORED,
  ADD COLUMN listing_order bigserial,
  ADD COLUMN revision integer NOT NULL DEFAULT 1,
  -- The contacts that the community wrote down. Nobody has confirmed them, and they outlive any invitation.
  ADD COLUMN listed_email text,
  ADD COLUMN listed_phone text,
  ADD COLUMN removal_reason text CHECK (removal_reason IN ('removed', 'left', 'graduated')),
  ADD COLUMN merged_into uuid,
  DROP CONSTRAINT memberships_status_check,
  ADD CHECK (status IN ('active', 'removed', 'declined')),
  ADD CONSTRAINT admins_have_accounts CHECK (role = 'member' OR user_id IS NOT NULL OR status = 'removed');
INSERT INTO households (id, community_id) SELECT household_id, community_id FROM memberships;
ALTER TABLE memberships
  ALTER COLUMN household_id DROP DEFAULT,
  ADD FOREIGN KEY (community_id, household_id) REFERENCES households (community_id, id) ON DELETE CASCADE;
CREATE INDEX ON memberships (household_id);
CREATE INDEX adults_by_household ON memberships (household_id, listing_order) WHERE status = 'active';
CREATE INDEX ON memberships (listed_email) WHERE listed_email IS NOT NULL;
CREATE INDEX ON memberships (listed_phone) WHERE listed_phone IS NOT NULL;
CREATE INDEX ON memberships (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX memberships_by_reading ON memberships (community_id, sort_key, id) WHERE status = 'active';

CREATE FUNCTION give_own_household() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO households (community_id) VALUES (NEW.community_id) RETURNING id INTO NEW.household_id;
  RETURN NEW;
END $$;

CREATE TRIGGER give_own_household BEFORE INSERT ON memberships
FOR EACH ROW WHEN (NEW.household_id IS NULL) EXECUTE FUNCTION give_own_household();

CREATE TABLE children (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL,
  household_id uuid NOT NULL,
  -- Declined while their household's only adults have declined: they count again if one of those comes back.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'removed', 'declined')),
  name text NOT NULL,
  name_key text NOT NULL,
  reading text NOT NULL DEFAULT '',
  reading_key text NOT NULL DEFAULT '',
  sort_key text GENERATED ALWAYS AS (coalesce(nullif(reading_key, ''), name_key)) STORED,
  -- Their number in the class.
  number integer CHECK (number > 0),
  merged_into uuid,
  revision integer NOT NULL DEFAULT 1,
  UNIQUE (community_id, id),
  FOREIGN KEY (community_id, household_id) REFERENCES households (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON children (household_id);
CREATE INDEX active_children_by_household ON children (household_id) WHERE status = 'active';
CREATE INDEX ON children (merged_into) WHERE merged_into IS NOT NULL;
CREATE INDEX children_by_reading ON children (community_id, sort_key, id) WHERE status = 'active';

-- A search for part of a name starts from those who have its characters, which needs no extension.
-- Searches read the list of pending entries whole, so it is kept short.
-- The COST, here and below, keeps the planner from working these out for each row instead of using an index.
CREATE FUNCTION name_characters(community uuid, name_key text, reading_key text) RETURNS text[]
LANGUAGE plpgsql IMMUTABLE COST 1000 AS 'BEGIN RETURN string_to_array(name_key || reading_key, NULL) || community::text; END';
CREATE INDEX ON memberships USING gin (name_characters(community_id, name_key, reading_key))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX ON children USING gin (name_characters(community_id, name_key, reading_key))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX ON households USING gin (name_characters(community_id, name, ''))
  WITH (gin_pending_list_limit = 256) WHERE name <> '';
CREATE INDEX ON households (number, community_id) WHERE number <> '';

-- Nearly every address holds any one Latin letter or digit, so those are looked up three at a time.
CREATE FUNCTION latin_trigrams(words text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
DECLARE
  trigrams text[] := '{}';
BEGIN
  FOR place IN 1 .. length(words) - 2 LOOP
    IF octet_length(substr(words, place, 3)) = 3 THEN trigrams := trigrams || substr(words, place, 3); END IF;
  END LOOP;
  RETURN trigrams;
END $$;
CREATE FUNCTION contact_trigrams(email text, phone text) RETURNS text[]
LANGUAGE sql IMMUTABLE RETURN latin_trigrams(coalesce(email, '')) || latin_trigrams(coalesce(phone, ''));
CREATE FUNCTION name_trigrams(community uuid, name_key text, reading_key text) RETURNS text[]
LANGUAGE sql IMMUTABLE RETURN latin_trigrams(name_key) || latin_trigrams(replace(reading_key, ' ', '')) || community::text;
CREATE INDEX ON users USING gin (contact_trigrams(email, phone)) WITH (gin_pending_list_limit = 256);
CREATE INDEX ON memberships
  USING gin ((name_trigrams(community_id, name_key, reading_key) || contact_trigrams(listed_email, listed_phone)))
  WITH (gin_pending_list_limit = 256);
CREATE INDEX ON children USING gin (name_trigrams(community_id, name_key, reading_key))
  WITH (gin_pending_list_limit = 256);

CREATE TABLE child_groups (
  community_id uuid NOT NULL,
  child_id uuid NOT NULL,
  group_id uuid NOT NULL,
  -- A roster gave it, so a later roster may replace it.
  imported boolean NOT NULL DEFAULT false,
  PRIMARY KEY (child_id, group_id),
  FOREIGN KEY (community_id, child_id) REFERENCES children (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON child_groups (group_id, child_id);

-- An adult has a row for each of their children's groups too, so that audiences and rooms read one table.
ALTER TABLE membership_groups
  -- False when they are in the group only through a child.
  ADD COLUMN own boolean NOT NULL DEFAULT true,
  ADD COLUMN imported boolean NOT NULL DEFAULT false;

-- Only those who lead now: removal and archiving delete rows here, and leaving the group cascades.
CREATE TABLE group_leaders (
  community_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  group_id uuid NOT NULL,
  PRIMARY KEY (membership_id, group_id),
  FOREIGN KEY (membership_id, group_id) REFERENCES membership_groups ON DELETE CASCADE,
  FOREIGN KEY (community_id, group_id) REFERENCES groups (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON group_leaders (group_id);

ALTER TABLE groups ADD COLUMN revision integer NOT NULL DEFAULT 1;

-- Leading also ends by cascade, and a screen that still shows the leader must not be able to save them back.
CREATE FUNCTION revise_for_leader() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE groups SET revision = revision + 1 WHERE id = coalesce(NEW.group_id, OLD.group_id);
  UPDATE memberships SET revision = revision + 1 WHERE id = coalesce(NEW.membership_id, OLD.membership_id);
  RETURN NULL;
END $$;

CREATE TRIGGER revise_for_leader AFTER INSERT OR DELETE ON group_leaders
FOR EACH ROW EXECUTE FUNCTION revise_for_leader();

ALTER TABLE communities
  ADD COLUMN leaders_see_contacts boolean NOT NULL DEFAULT false,
  ADD COLUMN revision integer NOT NULL DEFAULT 1;

CREATE TABLE extra_columns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  name text NOT NULL,
  name_key text NOT NULL,
  position integer NOT NULL,
  revision integer NOT NULL DEFAULT 1,
  UNIQUE (community_id, name_key),
  UNIQUE (community_id, id)
);

CREATE TABLE extra_values (
  community_id uuid NOT NULL,
  membership_id uuid NOT NULL,
  column_id uuid NOT NULL,
  value text NOT NULL,
  PRIMARY KEY (membership_id, column_id),
  FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE,
  FOREIGN KEY (community_id, column_id) REFERENCES extra_columns (community_id, id) ON DELETE CASCADE
);
CREATE INDEX ON extra_values (column_id);

-- The listed member whom accepting attaches the account to; null for a bare invitation.
ALTER TABLE invites
  ADD COLUMN membership_id uuid,
  ADD FOREIGN KEY (community_id, membership_id) REFERENCES memberships (community_id, id) ON DELETE CASCADE;
CREATE INDEX ON invites (membership_id) WHERE membership_id IS NOT NULL;

-- A revoked link is kept for a while, so that whoever asked through it can still see their request there.
ALTER TABLE join_links
  ADD COLUMN revoked_at timestamptz(3),
  DROP CONSTRAINT join_links_community_id_group_id_key;
CREATE INDEX ON join_links (community_id);
CREATE UNIQUE INDEX join_links_one_each ON join_links (community_id, group_id) NULLS NOT DISTINCT
  WHERE revoked_at IS NULL;

-- For suggesting the listed member whom an applicant is.
ALTER TABLE join_requests ADD COLUMN name_key text;

-- Apart from the request, which its applicant may dismiss or replace.
CREATE TABLE declined_applicants (
  community_id uuid NOT NULL REFERENCES communities ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  declined_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, community_id)
);
INSERT INTO declined_applicants SELECT community_id, user_id, created_at FROM join_requests WHERE status = 'declined';
