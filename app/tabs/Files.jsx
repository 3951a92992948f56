import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FolderRow } from '../../components/files/FolderRow';
import { FolderSheet } from '../../components/files/FolderSheet';
import { StorageMeter } from '../../components/files/StorageMeter';
import { useFreshStorage } from '../../components/files/useFreshStorage';
import { Button } from '../../components/ui/Button';
import { List } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { EmptyState, QueryState, usableData } from '../../components/ui/states';
import { useCommunity } from '../../context/CommunityContext';
import { foldersBelow } from '../../domain/folders';
import { useIsOffline } from '../../store/connection';
import { useFoldersQuery } from '../../store/files';

export function Files({ navigation }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isOffline = useIsOffline();
  const query = useFoldersQuery({ communityId });
  const tree = foldersBelow(usableData(query) ?? [], null);
  const [isCreating, setIsCreating] = useState(false);
  useFreshStorage();

  const meter = (
    <StorageMeter>
      {can.manageFiles && (
        <Button
          small
          variant="tinted"
          label={t('storage.review')}
          onPress={() => navigation.navigate('Storage')}
        />
      )}
    </StorageMeter>
  );
  const empty = (
    <EmptyState
      icon="folder-open"
      tone="amber"
      title={t('folders.none')}
      body={t(can.manageFiles ? 'folders.noneAdmin' : 'folders.emptyMember')}
    />
  );
  return (
    <Screen
      title={t('tabs.Files')}
      scroll={false}
      floatingAction={
        can.manageFiles && {
          label: t('folders.create'),
          disabled: isOffline,
          onPress: () => setIsCreating(true),
        }
      }
    >
      <List
        items={tree}
        header={meter}
        footer={tree.length === 0 && <QueryState query={query}>{() => empty}</QueryState>}
        renderItem={(folder) => <FolderRow folder={folder} />}
      />
      {isCreating && <FolderSheet onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
