-- Comparison keys leave out Unicode's default-ignorable characters, so stored keys must too.
-- They are matched as octal UTF-8 bytes, which works on a SQL_ASCII database as well.
DO $$
DECLARE
  unseen constant text := '(?x)
      \\302\\255 | \\315\\217 | \\330\\234                            # 00AD, 034F, 061C
    | \\341\\(205\\2(37|40) | 236\\26[45] | 240\\21[3-7])             # 115F-1160, 17B4-17B5, 180B-180F
    | \\342\\(200\\2(1[3-7]|5[2-6]) | 201\\2[45].)                    # 200B-200F, 202A-202E, 2060-206F
    | \\357\\(270\\2[01]. | 277\\2(6.|70))                            # FE00-FE0F, FFF0-FFF8
    | \\360\\(233\\262\\24[0-3] | 235\\205\\2(6[3-7]|7[0-2]))         # 1BCA0-1BCA3, 1D173-1D17A
    | \\363\\240\\...\\...                                            # E0000-E0FFF';
  keyed record;
  stale record;
BEGIN
  FOR keyed IN SELECT * FROM (VALUES
    ('memberships', 'name_key'), ('groups', 'name_key'), ('invites', 'name_key'), ('folders', 'name_key'),
    ('posts', 'search_key'), ('notices', 'target_key')
  ) AS keys (table_name, column_name) LOOP
    FOR stale IN EXECUTE format(
      'SELECT id, bytes FROM %I, encode(convert_to(%I, ''UTF8''), ''escape'') AS bytes WHERE bytes ~ $1',
      keyed.table_name, keyed.column_name
    ) USING unseen LOOP
      BEGIN
        EXECUTE format('UPDATE %I SET %I = $2 WHERE id = $1', keyed.table_name, keyed.column_name)
        USING stale.id, convert_from(decode(regexp_replace(stale.bytes, unseen, '', 'g'), 'escape'), 'UTF8');
      -- Two groups or folders whose names differ only so both stay.
      EXCEPTION WHEN unique_violation THEN NULL;
      END;
    END LOOP;
  END LOOP;
END $$;
