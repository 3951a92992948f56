import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { useClassListsMutation } from '../../store/roster';
import { printPage } from '../../utils/print';
import { FormatButtons } from '../exports/FormatButtons';
import { GroupPicker } from '../groups/GroupPicker';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { classListsPage } from './classLists';

/** A sheet that saves the directory as CSV or Excel, or prints it. It starts on `initialGroupId`, or on everyone. */
export function DirectoryExport({ initialGroupId, onClose }) {
  const { t, i18n } = useTranslation();
  const { communityId, community } = useCommunity();
  const { groups } = useGroups(communityId);
  const isOffline = useIsOffline();
  const [fetchLists] = useClassListsMutation();
  // Null stands for everyone.
  const [groupIds, setGroupIds] = useState(initialGroupId ? [initialGroupId] : null);
  const [error, setError] = useState();
  const params = { groupIds: groupIds?.join() };
  const isDisabled = isOffline || groupIds?.length === 0;

  async function print() {
    const { lists } = await fetchLists({ communityId, ...params }).unwrap();
    setError(lists.length === 0 ? t('directoryFile.nobody') : undefined);
    if (lists.length > 0)
      await printPage(classListsPage(lists, { communityName: community.name, t, language: i18n.language }));
  }

  return (
    <Sheet
      title={t('directoryFile.title')}
      onClose={onClose}
      footer={<FormatButtons path="/members" params={params} disabled={isDisabled} />}
    >
      <Text>{t('directoryFile.hint')}</Text>
      {groups.length > 0 && (
        <Toggle
          label={t('directoryFile.someGroups')}
          detail={t('directoryFile.someGroupsDetail')}
          value={groupIds !== null}
          onChange={(isOn) => setGroupIds(isOn ? [] : null)}
        />
      )}
      {groupIds && (
        <GroupPicker label={t('fields.groupIds')} groups={groups} value={groupIds} onChange={setGroupIds} />
      )}
      <MenuRow
        icon="print"
        tone="purple"
        label={t('directoryFile.print')}
        detail={t('directoryFile.printHint')}
        disabled={isDisabled}
        onPress={print}
      />
      <FieldError error={error} />
    </Sheet>
  );
}
