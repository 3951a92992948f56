import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useClosePostMutation, useEditPostMutation, useRetractPostMutation } from '../../store/posts';
import { showSuccess } from '../../utils/toast';
import { useCopyPost } from '../composer/useCopyPost';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/** What an administrator can do to a post. */
export function ManageSheet({ post, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'posts.manage' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyPost = useCopyPost();
  const [editPost] = useEditPostMutation();
  const [closePost] = useClosePostMutation();
  const [retractPost] = useRetractPostMutation();
  const target = { communityId: useCommunity().communityId, postId: post.id };
  const isOut = post.publishedAt !== null;
  const isOpen = post.status === 'open';

  const confirmed = (name, look, act) => ({
    ...look,
    label: t(`${name}.label`),
    async act() {
      const words = { title: t(`${name}.title`), body: t(`${name}.body`), confirmLabel: t(`${name}.label`) };
      if (!(await confirm({ ...look, ...words, cancelLabel: t('keep') }))) return;
      await act();
      showSuccess(t(`${name}.done`));
    },
  });

  const actions = [
    isOpen && {
      icon: 'create',
      label: t('edit'),
      detail: t(isOut ? 'editDetail' : 'rescheduleDetail'),
      act: () => navigation.navigate('EditPost', { postId: post.id }),
    },
    !isOut &&
      confirmed('sendNow', { icon: 'send' }, () => editPost({ ...target, scheduledFor: null }).unwrap()),
    isOut && {
      icon: 'bookmark',
      tone: 'amber',
      label: t(post.pinned ? 'unpin' : 'pin'),
      async act() {
        const { pinned } = await editPost({ ...target, pinned: !post.pinned }).unwrap();
        showSuccess(t(pinned ? 'pinned' : 'unpinned'));
      },
    },
    { icon: 'copy', tone: 'purple', label: t('copy'), act: () => copyPost(post) },
    isOut &&
      isOpen &&
      confirmed('close', { icon: 'lock-closed', tone: 'attention' }, () => closePost(target).unwrap()),
    confirmed(isOut ? 'retract' : 'cancel', { icon: 'trash', tone: 'danger' }, async () => {
      await retractPost(target).unwrap();
      navigation.goBack();
    }),
  ];

  function choose(act) {
    onClose();
    return act();
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {actions.filter(Boolean).map(({ act, ...row }) => (
        <MenuRow key={row.icon} {...row} onPress={() => choose(act)} />
      ))}
    </Sheet>
  );
}
