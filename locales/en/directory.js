export default {
  fields: {
    reading: 'Reading',
    householdId: 'Household',
    childIds: 'Children',
    leadsGroupIds: 'Groups they lead',
    leaderIds: 'Leaders',
    extraValues: 'Extra columns',
    leadersSeeContacts: 'Leaders see contacts',
  },
  errors: {
    too_many_children: 'A community can have {{max, number}} children.',
    too_many_adults_in_household:
      'A household can have {{max}} adults, and that of {{name}} would have more.',
    too_many_children_in_household:
      'A household can have {{max}} children, and that of {{name}} would have more.',
    too_many_extra_columns: 'A community can have {{max}} extra columns.',
    extra_column_name_taken: 'There is already a column named “{{name}}”.',
    account_needed: '{{name}} has not joined yet, and so cannot be an administrator or a leader.',
  },
  actions: {
    leader_added: 'Made {{subject}} a leader of “{{name}}”',
    leader_removed: 'Took {{subject}} off the leaders of “{{name}}”',
  },
};
