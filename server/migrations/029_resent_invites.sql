-- The client's id for the request that last resent it, so that a repeat of that request mails nobody again.
ALTER TABLE invites ADD COLUMN resend_id uuid;
