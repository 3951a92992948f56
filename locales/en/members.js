export default {
  profile: {
    title: 'Profile',
    welcome: 'Welcome. Please check your name and groups. You can change them later.',
    newYear: 'A new year has begun. Please choose your groups again.',
    start: 'Save and start',
    nameHint: 'Shown within this community.',
    groups: 'Your groups',
    groupsHint: 'You get the posts sent to the groups you choose. Tick all that apply.',
    assigned: 'Assigned by administrators',
    assignedHint: 'An administrator can change these under Members.',
  },
  fields: { displayName: 'Display name' },
  errors: {
    last_admin: 'A community needs an administrator. Please make someone else one first.',
    too_many_members: 'A community can have {{max, number}} members.',
    unknown_member: 'Someone you chose is no longer a member. Please choose again.',
  },
};
