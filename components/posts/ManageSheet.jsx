import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useConfirm } from '../../context/DialogContext';
import { useClosePostMutation, useEditPostMutation, useRetractPostMutation } from '../../store/posts';
import { showSuccess } from '../../utils/toast';
import { outcomeOf } from '../composer/outcome';
import { useCopyPost } from '../composer/useCopyPost';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { useAction } from '../ui/useAction';

// Sending these would only be refused: they need an edit first.
const HELD_UNTIL_EDITED = ['deadline_passed', 'group_archived'];

function CountsSwitch({ asShown, isShown }) {
  const { t } = useTranslation();
  const [editPost] = useEditPostMutation();
  const [change] = useAction((countsShown) => editPost({ ...asShown, countsShown }).unwrap());
  return (
    <Toggle
      label={t('fields.countsShown')}
      detail={t('composer.countsShownDetail')}
      value={isShown}
      onChange={change}
    />
  );
}

/** What an administrator, or the leader whose post it is, can do to it. */
export function ManageSheet({ post, onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'posts.manage' });
  const { t: word } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const copyPost = useCopyPost();
  const [editPost] = useEditPostMutation();
  const [closePost] = useClosePostMutation();
  const [retractPost] = useRetractPostMutation();
  // A choice holds only for the post that was on screen when it was made.
  const asShown = { communityId: useCommunity().communityId, postId: post.id, revision: post.revision };
  const isOut = post.publishedAt !== null;
  const isOpen = !isOut || post.status === 'open';

  const confirmed = (name, look, act, wordOutcome = () => t(`${name}.done`)) => ({
    ...look,
    label: t(`${name}.label`),
    async act() {
      const words = { title: t(`${name}.title`), body: t(`${name}.body`), confirmLabel: t(`${name}.label`) };
      if (!(await confirm({ ...look, ...words, cancelLabel: t('keep') }))) return;
      showSuccess(wordOutcome(await act()));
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
      !HELD_UNTIL_EDITED.includes(post.heldBecause) &&
      confirmed(
        'sendNow',
        { icon: 'send' },
        () => editPost({ ...asShown, scheduledFor: null }).unwrap(),
        (sent) => word(outcomeOf(sent)),
      ),
    isOut && {
      icon: 'bookmark',
      tone: 'amber',
      label: t(post.pinned ? 'unpin' : 'pin'),
      async act() {
        const { pinned } = await editPost({ ...asShown, pinned: !post.pinned }).unwrap();
        showSuccess(t(pinned ? 'pinned' : 'unpinned'));
      },
    },
    { icon: 'copy', tone: 'purple', label: t('copy'), act: () => copyPost(post) },
    isOut &&
      isOpen &&
      confirmed('close', { icon: 'lock-closed', tone: 'attention' }, () => closePost(asShown).unwrap()),
    confirmed(isOut ? 'retract' : 'cancel', { icon: 'trash', tone: 'danger' }, async () => {
      await retractPost({ ...asShown, scheduled: !isOut }).unwrap();
      navigation.goBack();
    }),
  ];

  function choose(act) {
    onClose();
    return act();
  }

  return (
    <Sheet title={t('title')} onClose={onClose}>
      {!isOpen && post.type !== 'announcement' && post.can.showCounts && (
        <CountsSwitch asShown={asShown} isShown={post.countsShown} />
      )}
      {actions.filter(Boolean).map(({ act, ...row }) => (
        <MenuRow key={row.icon} {...row} onPress={() => choose(act)} />
      ))}
    </Sheet>
  );
}
