import { useTranslation } from 'react-i18next';
import { OpenFolder } from '../../../components/files/OpenFolder';
import { UnlockForm } from '../../../components/files/UnlockForm';
import { useFreshStorage } from '../../../components/files/useFreshStorage';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, QueryState, usableData } from '../../../components/ui/states';
import { useCommunity } from '../../../context/CommunityContext';
import { foldersBelow, pathTo, strictestAccess } from '../../../domain/folders';
import { useFoldersQuery } from '../../../store/files';

export function Folder({ route, navigation }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const query = useFoldersQuery({ communityId });
  const refresh = useFreshStorage();
  const folders = usableData(query) ?? [];
  const path = pathTo(folders, route.params.folderId);
  const folder = path.at(-1);

  if (!folder) {
    return (
      <Screen title={t('tabs.Files')}>
        <QueryState query={query}>
          {() => (
            <EmptyState
              icon="folder-open"
              tone="neutral"
              title={t('folders.missingTitle')}
              body={t('folders.missingBody')}
            >
              <Button
                small
                variant="tinted"
                label={t('folders.toList')}
                onPress={() => navigation.popTo('Tabs', { screen: 'Files' })}
              />
            </EmptyState>
          )}
        </QueryState>
      </Screen>
    );
  }
  const heading = { title: folder.name, typedTitle: true, label: path.at(-2)?.name };
  if (folder.locked) {
    return (
      <Screen {...heading}>
        <UnlockForm folderId={folder.id} />
      </Screen>
    );
  }
  return (
    <OpenFolder
      folder={folder}
      subfolders={foldersBelow(folders, folder.id)}
      access={strictestAccess(path)}
      heading={heading}
      onRefused={refresh}
    />
  );
}
