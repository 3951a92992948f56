import { useTranslation } from 'react-i18next';
import { useConfirmDeletion } from '../../context/DialogContext';
import { useDeleteMessageMutation } from '../../store/chat';
import { useIsOffline } from '../../store/connection';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { useAction } from '../ui/useAction';

export function DeleteMessageButton({ message: { communityId, roomId, id }, isMine }) {
  const { t } = useTranslation();
  const confirmDeletion = useConfirmDeletion();
  const isOffline = useIsOffline();
  const [deleteMessage] = useDeleteMessageMutation();
  const [remove] = useAction(async () => {
    if (await confirmDeletion(t('chat.deleteTitle'), t(isMine ? 'chat.deleteBody' : 'chat.deleteLogged')))
      await deleteMessage({ communityId, roomId, id }).unwrap();
  });
  return (
    <Pressable
      role="button"
      aria-label={t('common.delete')}
      disabled={isOffline}
      onPress={() => remove()}
      className={`-mb-2 -mt-1 min-h-target w-[46px] items-center justify-center pb-1 active:opacity-70 ${isOffline ? 'opacity-40' : ''}`}
    >
      <Icon name="trash-outline" size={18} colour="quiet" />
    </Pressable>
  );
}
