import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { localRefusal } from '../../utils/localRefusal';
import { Button } from '../ui/Button';
import { useDraftTo } from './savedDrafts';

/** Gives a function that opens the composer addressed to these members, or rejects if they are none or too many. */
export function useWriteTo() {
  const navigation = useNavigation();
  const draftTo = useDraftTo();
  return async (membershipIds) => {
    const chosen = [...new Set(membershipIds)].sort();
    if (chosen.length === 0) throw localRefusal('nobody_chosen');
    if (chosen.length > LIMITS.chosenPeople)
      throw localRefusal('too_many_chosen', { max: LIMITS.chosenPeople, chosen: chosen.length });
    navigation.navigate('Compose', { draftId: draftTo(chosen) });
  };
}

/**
 * "Write to these people", for administrators only. `membershipIds` is a list, or a function that fetches one.
 * Other props go to the `Button`.
 */
export function WriteToButton({ membershipIds, disabled, ...props }) {
  const { t } = useTranslation();
  const { can } = useCommunity();
  const isOffline = useIsOffline();
  const writeTo = useWriteTo();
  if (!can.postToAnyone) return null;
  return (
    <Button
      small
      variant="tinted"
      icon="mail"
      label={t('composer.writeTo')}
      disabled={disabled || isOffline}
      onPress={async () => writeTo(Array.isArray(membershipIds) ? membershipIds : await membershipIds())}
      {...props}
    />
  );
}
