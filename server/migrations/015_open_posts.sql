-- Every change to the roll looks for the posts that take answers, among announcements that stay open for ever.
DROP INDEX posts_open_questions;
CREATE INDEX posts_taking_answers ON posts (community_id, feed_position)
  WHERE status = 'open' AND type <> 'announcement';
