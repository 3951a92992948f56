-- For a community's first roster the planner checked foreign keys through this index, reading every invite for each.
DROP INDEX invites_community_id_created_at_id_idx;
