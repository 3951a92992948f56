import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { useIsOffline } from '../../store/connection';
import { postUrl } from '../../store/posts';
import { localRefusal } from '../../utils/localRefusal';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { useDates } from '../ui/useDates';
import { useEventWording } from './PostFacts';

const joined = (parts, between) => parts.filter(Boolean).join(between);

const wordQuestion = ({ label, options }) =>
  joined([label, ...options.map((option) => `- ${option.label}`)], '\n');

/** Takes a post elsewhere: its event to a calendar, and all its words to a translator. */
export function PostTools({ post }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const download = useDownload();
  const isOffline = useIsOffline();
  const event = useEventWording(post);

  async function copy() {
    const deadline = post.deadline && t('posts.deadline', { when: dateTime(post.deadline) });
    const parts = [
      post.title,
      post.body,
      joined([event, deadline], '\n'),
      ...post.questions.map(wordQuestion),
    ];
    if (!(await setStringAsync(joined(parts, '\n\n')))) throw localRefusal('not_copied');
    showSuccess(t('posts.copied'));
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {post.event && (
        <Button
          small
          variant="tinted"
          icon="calendar"
          label={t('posts.addToCalendar')}
          disabled={isOffline}
          onPress={() => download({ url: postUrl(post.id, '/event.ics') })}
        />
      )}
      <Button
        small
        variant="tinted"
        tone="neutral"
        icon="copy-outline"
        label={t('posts.copyText')}
        onPress={copy}
      />
    </View>
  );
}
