-- A lighter copy of each photo uploaded for a post, which is what the feed shows.
CREATE TABLE small_photos (
  file_id uuid PRIMARY KEY REFERENCES stored_files ON DELETE CASCADE,
  webp bytea NOT NULL
);
