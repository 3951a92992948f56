export const namesOf = (people) => people.map((person) => person.displayName);

export const groupsOf = async (person) => (await person.ok.get('C/groups?limit=200')).items;

export const groupIdsOf = async (person) => (await person.ok.get('C/profile')).groupIds;

export const listedNames = async (admin, filter) =>
  namesOf((await admin.ok.get(`C/members?${new URLSearchParams(filter)}`)).items);
