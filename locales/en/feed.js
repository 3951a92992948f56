export default {
  posts: {
    chosenPeople: 'Chosen people',
    countsShown: 'The results are out',
    readMarkedBy: '{{name}} marked this as read for you',
    hours: '{{from}}–{{to}}',
    addToCalendar: 'Add to calendar',
    copyText: 'Copy all text',
    copied: 'Copied. You can paste it into a translator.',
    unreadAgain: 'This post has been updated. Please read it again.',
    awaiting: {
      title: 'Posts awaiting your answer',
      mark: 'To answer',
      more_other: '{{count}} more await your answer',
    },
  },
  tabs: { withNew: '{{label}} {{number}} new' },
  errors: { not_copied: 'The text could not be copied. Select it and copy it instead.' },
};
