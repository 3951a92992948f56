/** A Japanese mobile number is written as it is dialled at home. */
export const addressOf = ({ email, phone }) =>
  phone?.replace(/^\+81(\d0)(\d{4})(\d{4})$/, '0$1-$2-$3') ?? email;

export const nameOf = (person, t) => person.displayName || t('common.formerMember');
