import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { wordRespondent } from '../../domain/tally';
import { linkTo } from '../../utils/contact';
import { addressOf, contactOf } from '../delivery/recipientWording';
import { IconButton } from '../ui/Button';

/** Calls or writes to a `contact` that has a number or an address. */
export function CallButton({ name, contact }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={contact.phone ? 'call' : 'mail'}
      label={t(contact.phone ? 'followUp.call' : 'followUp.write', { name, address: addressOf(contact) })}
      onPress={() => openURL(linkTo(contact))}
    />
  );
}

/** Opens the person's entry in the directory, where a landline may be kept too. Someone who has left has none. */
export function DirectoryButton({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membershipId = person.adults?.[0]?.id;
  if (!useCommunity().can.manageDirectory || !membershipId) return null;
  return (
    <IconButton
      icon="call"
      label={t('results.contact', { name: wordRespondent(t, person) })}
      onPress={() => navigation.navigate('Member', { membershipId })}
    />
  );
}

/** A leader has no directory, and is given contacts only where the community allows. */
export function ContactButton({ person }) {
  const { t } = useTranslation();
  const contact = contactOf(person);
  if (useCommunity().can.manageDirectory) return <DirectoryButton person={person} />;
  return contact ? <CallButton name={wordRespondent(t, person)} contact={contact} /> : null;
}
