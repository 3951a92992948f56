import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirmDeletion } from '../../context/DialogContext';
import { useIsOffline } from '../../store/connection';
import { useDeleteFolderMutation } from '../../store/files';
import { showSuccess } from '../../utils/toast';
import { Button, IconButton } from '../ui/Button';
import { FolderSheet } from './FolderSheet';

export function FolderSettings({ folder, subfolders }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const confirmDeletion = useConfirmDeletion();
  const [deleteFolder] = useDeleteFolderMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function remove() {
    setIsOpen(false);
    const files = [folder, ...subfolders].reduce((sum, { fileCount }) => sum + fileCount, 0);
    const body = t('folders.deleteBody', { files, folders: subfolders.length });
    if (!(await confirmDeletion(t('storage.deleteTitle', { name: folder.name }), body))) return;
    const { id: folderId, revision, contentRevision } = folder;
    const { error } = await deleteFolder({ communityId, folderId, revision, contentRevision });
    if (error)
      throw error.code === 'stale' ? { ...error, message: t('folders.changedBeforeDeletion') } : error;
    navigation.popTo('Tabs', { screen: 'Files' });
    showSuccess(t('folders.deleted'));
  }

  return (
    <>
      <IconButton
        icon="settings-outline"
        label={t('folders.settings')}
        disabled={isOffline}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FolderSheet folder={folder} onClose={() => setIsOpen(false)}>
          <Button
            small
            variant="tinted"
            tone="danger"
            icon="trash-outline"
            label={t('folders.delete')}
            onPress={remove}
          />
        </FolderSheet>
      )}
    </>
  );
}
