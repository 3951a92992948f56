import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirmDeletion } from '../../context/DialogContext';
import { sizeInWords } from '../../domain/storage';
import { useIsOffline } from '../../store/connection';
import { useDeleteStoredFileMutation } from '../../store/files';
import { showSuccess } from '../../utils/toast';
import { IconButton } from '../ui/Button';
import { IconTile } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';
import { useDates } from '../ui/useDates';

function DeleteButton({ file: { id, name, kind = 'file', sizeBytes } }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const isOffline = useIsOffline();
  const confirmDeletion = useConfirmDeletion();
  const [deleteFile] = useDeleteStoredFileMutation();

  async function remove() {
    if (!(await confirmDeletion(t('storage.deleteTitle', { name }), t(`storage.kinds.${kind}.onDelete`))))
      return;
    await deleteFile({ communityId, fileId: id }).unwrap();
    showSuccess(t('storage.freed', { size: sizeInWords(sizeBytes) }));
  }
  return (
    <IconButton
      icon="trash-outline"
      colour="danger-ink"
      label={t('storage.delete', { name })}
      disabled={isOffline}
      onPress={remove}
    />
  );
}

const FACE = 'min-h-[64px] flex-1 flex-row items-center gap-3 py-2 pl-4';

/** A stored file, which administrators may delete. `origin` says where it belongs. */
export function FileRow({ file, icon, tone, origin, onDownload }) {
  const { t } = useTranslation();
  const { can } = useCommunity();
  const { dateTime } = useDates();
  const [download, downloading] = useAction(onDownload);
  const face = (
    <>
      <View {...(onDownload && { role: 'img', 'aria-label': t('transfers.download') })}>
        <IconTile name={icon} tone={tone} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{file.name}</Text>
        <Text variant="caption">{`${sizeInWords(file.sizeBytes)} · ${dateTime(file.createdAt)}`}</Text>
        {origin ? <Text variant="caption">{origin}</Text> : null}
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2 rounded-2xl border-2 border-line bg-card pr-3">
      {onDownload ? (
        <Pressable
          role="button"
          onPress={() => download()}
          className={`${FACE} active:opacity-70 ${downloading ? 'opacity-50' : ''}`}
        >
          {face}
        </Pressable>
      ) : (
        <View className={FACE}>{face}</View>
      )}
      {can.manageFiles && <DeleteButton file={file} />}
    </View>
  );
}
