export default {
  attaching: {
    open: 'Attach to someone listed',
    suggested: 'May be “{{name}}” in the directory',
    chosen: 'Will be approved as “{{name}}” in the directory',
    title: 'Who in the directory is {{name}}?',
    hint: 'They take over that person’s household, groups and answers. Anyone can type a name, so make sure that it is them.',
    nobody: 'Choose nobody',
    likely: 'Likely matches',
    by: { contact: 'Same contact', name: 'Same name' },
    noMatch: 'Nobody who has yet to join matches.',
  },
};
