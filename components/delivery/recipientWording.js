import { asDialled } from '../../domain/text';

export const addressOf = ({ email, phone }) => asDialled(phone) ?? email;
