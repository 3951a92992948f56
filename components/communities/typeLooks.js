export const TYPE_LOOKS = {
  pta: { icon: 'school', tone: 'accent' },
  parent_group: { icon: 'people', tone: 'purple' },
  neighbourhood: { icon: 'home', tone: 'success' },
  childcare: { icon: 'happy', tone: 'amber' },
  cram_school: { icon: 'book', tone: 'purple' },
  sports_club: { icon: 'football', tone: 'attention' },
  other: { icon: 'shapes', tone: 'neutral' },
};
