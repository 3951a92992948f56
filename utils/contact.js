/** The number if there is one, and else the address. A Japanese mobile number is written as it is dialled at home. */
export const addressOf = ({ email, phone }) =>
  phone?.replace(/^\+81(\d0)(\d{4})(\d{4})$/, '0$1-$2-$3') ?? email;

export const linkTo = ({ email, phone }) =>
  phone ? `tel:${phone}` : `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
