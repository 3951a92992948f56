import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { copyOf } from '../../domain/postDraft';
import { useGroups } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { useConfirmDiscard, useSavedDraft } from './savedDrafts';

/** Gives a function that opens the composer on a copy of a post. */
export function useCopyPost() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { communityId, community } = useCommunity();
  const liveGroupIds = useGroups(communityId).groups.map((group) => group.id);
  const confirmDiscard = useConfirmDiscard();
  const [saved, save] = useSavedDraft();
  return async (post) => {
    if (saved && !(await confirmDiscard(saved))) return;
    save({ changes: copyOf(post, liveGroupIds, community.timeZone) });
    navigation.navigate('Compose');
    showSuccess(t(post.attachments.length > 0 ? 'composer.copiedWithoutFiles' : 'composer.copied'));
  };
}
