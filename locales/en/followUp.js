export default {
  remind: {
    unreachable_one: '{{count, number}} cannot be reached by e-mail or SMS, and needs paper or a call.',
    unreachable_other: '{{count, number}} cannot be reached by e-mail or SMS, and need paper or a call.',
  },
  fields: { hasAccount: 'Has an account', list: 'List' },
  errors: {
    sealed: 'This vote is anonymous, so its counts stay sealed until it closes.',
    counts_not_shown: 'The counts of this post have not been shown to its audience.',
    not_a_safety_check: 'This post is not a safety check.',
  },
};
