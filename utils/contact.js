/** A link that calls the number if there is one, and otherwise writes to the address. */
export const linkTo = ({ email, phone }) =>
  phone ? `tel:${phone}` : `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
