import { asDialled } from '../../domain/text';

export const addressOf = ({ email, phone }) => asDialled(phone) ?? email;

export const nameOf = (person, t) => person.displayName || t('common.formerMember');
