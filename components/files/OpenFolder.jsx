import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { useDownload, useUpload } from '../../context/UploadProgressContext';
import { LIMITS, MB } from '../../domain/limits';
import { useIsOffline } from '../../store/connection';
import { selectGrants, useFolderFilesInfiniteQuery } from '../../store/files';
import { newClientId } from '../../utils/clientId';
import { forgetPickedFile } from '../../utils/pickedFiles';
import { pickDocument, pickPhoto } from '../../utils/pickFile';
import { showSuccess } from '../../utils/toast';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { PagedList } from '../ui/List';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';
import { FileRow } from './FileRow';
import { ACCESS_LOOKS, FolderRow } from './FolderRow';
import { FolderSettings } from './FolderSettings';
import { FolderSheet } from './FolderSheet';

/** A folder's subfolders and files. `access` is the strictest on the way down to it. */
export function OpenFolder({ folder, subfolders, access, heading, onRefused }) {
  const { t } = useTranslation();
  const { communityId, can } = useCommunity();
  const isOffline = useIsOffline();
  const upload = useUpload();
  const download = useDownload();
  const grants = useSelector((state) => selectGrants(state, communityId));
  const files = useFolderFilesInfiniteQuery({ communityId, folderId: folder.id });
  const [isCreating, setIsCreating] = useState(false);

  // The password was changed while the folder was open.
  const isLockedAgain = files.error?.code === 'folder_locked';
  useEffect(() => {
    if (isLockedAgain) onRefused();
  }, [isLockedAgain, onRefused]);

  // A file that is picked again after a failure keeps its id, since the failed upload may have been stored.
  const unconfirmedIds = useRef(new Map());

  async function add(pick) {
    const file = await pick();
    if (!file) return;
    const key = `${file.sizeBytes} ${file.name}`;
    const clientId = unconfirmedIds.current.get(key) ?? newClientId();
    unconfirmedIds.current.set(key, clientId);
    const { name } = await upload({ url: `/folders/${folder.id}/files`, file, fields: { clientId } }).finally(
      () => forgetPickedFile(file),
    );
    unconfirmedIds.current.delete(key);
    showSuccess(t('folders.uploaded', { name }));
  }

  const save = (file) =>
    download({ url: `/files/${file.id}`, headers: { 'X-Folder-Grant': grants } }).catch((error) => {
      onRefused();
      throw error;
    });

  const tool = { small: true, variant: 'tinted', className: 'grow', disabled: isOffline };
  const header = (
    <>
      <View className="flex-row">
        <Badge {...ACCESS_LOOKS[access]} label={t(`folders.access.${access}.label`)} />
      </View>
      {can.manageFiles && (
        <View className="flex-row flex-wrap gap-2">
          <Button {...tool} icon="folder" label={t('folders.create')} onPress={() => setIsCreating(true)} />
          <Button {...tool} icon="image" label={t('folders.addPhoto')} onPress={() => add(pickPhoto)} />
        </View>
      )}
      {subfolders
        .filter(({ depth }) => depth === 0)
        .map((subfolder) => (
          <FolderRow key={subfolder.id} folder={subfolder} />
        ))}
    </>
  );
  const empty = subfolders.length === 0 && (
    <EmptyState
      icon="document-text"
      title={t('folders.noFiles')}
      body={t(can.manageFiles ? 'folders.noFilesAdmin' : 'folders.emptyMember', {
        max: LIMITS.fileBytes / MB,
      })}
    />
  );

  return (
    <Screen
      {...heading}
      scroll={false}
      actions={can.manageFiles && <FolderSettings folder={folder} subfolders={subfolders} />}
      floatingAction={
        can.manageFiles && {
          icon: 'cloud-upload',
          label: t('folders.upload'),
          disabled: isOffline,
          onPress: () => add(pickDocument),
        }
      }
    >
      <PagedList
        query={files}
        header={header}
        empty={empty}
        renderItem={(file) => (
          <FileRow file={file} icon="download-outline" tone="success" onDownload={() => save(file)} />
        )}
      />
      {isCreating && <FolderSheet parentId={folder.id} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}
