import { asDialled } from '../../domain/text';

export const addressOf = ({ email, phone }) => asDialled(phone) ?? email;

/** Only current members come with an address, and one may have yet to give a name. */
export const nameOf = (person, t) =>
  person.displayName || t(addressOf(person) ? 'members.unnamed' : 'common.formerMember');
