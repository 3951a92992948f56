export default {
  groups: {
    search: 'Search groups',
    tickAll_other: 'Tick all {{count}}',
    untickAll_other: 'Untick all {{count}}',
    anyoneCanJoin: 'Anyone can join',
    noMatch: 'No group matches.',
    noneToChoose: 'There are no groups to choose from.',
    chosen: 'Chosen: {{names}}',
    separator: ', ',
  },
  errors: {
    unknown_group: 'A chosen group was not found or has been archived. Please choose again.',
    too_many_groups: 'A community can have {{max}} groups. Please archive those no longer in use.',
    group_name_taken: 'There is already a group called “{{name}}”.',
    group_is_assigned: 'Administrators decide who is in “{{name}}”. Please ask one of them.',
  },
};
