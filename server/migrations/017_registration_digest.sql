-- Tells a retried registration from one whose form was changed in between.
ALTER TABLE communities ADD COLUMN registration_digest text;
