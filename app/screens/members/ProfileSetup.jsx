import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ProfileFields } from '../../../components/members/ProfileFields';
import { useProfileForm } from '../../../components/members/useProfileForm';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { useIsOffline } from '../../../store/connection';

/** Stands before Home until the profile is saved: on joining, and again when a new year begins. */
export function ProfileSetup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useCommunity();
  const isOffline = useIsOffline();
  const editor = useProfileForm();
  const { choices, assigned, ofChildren, edits, query } = editor;
  const isInNoGroup = choices.length > 0 && assigned.length + ofChildren.length + edits.groupIds.length === 0;
  return (
    <Screen
      title={t('profile.title')}
      onBack={() => navigation.popTo('Communities')}
      footer={
        <>
          {isInNoGroup && (
            <Text variant="label" colour="attention-ink" className="text-center">
              {t('profile.noGroupChosen')}
            </Text>
          )}
          <Button
            label={t('profile.start')}
            busy={editor.form.busy}
            // Going on before the groups have shown would leave the member out of their class unawares.
            disabled={isOffline || !query.currentData}
            onPress={editor.form.submit}
          />
        </>
      }
    >
      <Callout text={t(profile.askedToRegroup ? 'profile.newYear' : 'profile.welcome')} />
      <ProfileFields {...editor} />
    </Screen>
  );
}
