import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { MenuRow } from '../ui/MenuRow';
import { useDraftsToPeople } from './savedDrafts';

export function ResumedDraft({ onDiscard }) {
  const { t } = useTranslation();
  return (
    <Callout icon="document-text" text={t('composer.resumed')}>
      <Button
        small
        variant="plain"
        icon="trash-outline"
        className="-my-2 self-end"
        label={t('composer.discard.label')}
        onPress={onDiscard}
      />
    </Callout>
  );
}

/** The way back to unsent drafts to chosen people, whose list may have changed since. */
export function DraftsToPeople() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useCommunity();
  const drafts = useDraftsToPeople();
  if (!can.postToAnyone) return null;
  return drafts.map(([draftId, { changes }]) => (
    <MenuRow
      key={draftId}
      icon="document-text"
      label={t('composer.chosen.draft')}
      detail={changes.title || changes.body}
      detailLines={1}
      onPress={() => navigation.setParams({ draftId })}
    />
  ));
}
