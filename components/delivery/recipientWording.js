import { asDialled } from '../../domain/text';

export const addressOf = ({ email, phone }) => asDialled(phone) ?? email;

/** The first of a respondent's adults who can be called or written to, if any. */
export const contactOf = ({ adults }) => adults.find(addressOf);
