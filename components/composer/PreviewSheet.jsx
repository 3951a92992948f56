import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { PostArticle } from '../posts/PostArticle';
import { Button } from '../ui/Button';
import { ChoiceRow, Toggle } from '../ui/ChoiceRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Recipients } from './Recipients';

export function PreviewSheet({ post, onSend, onClose }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const isOffline = useIsOffline();
  const [notifyAgain, setNotifyAgain] = useState(false);
  const send = post.publishedAt ? (
    <>
      <Toggle label={t('fields.notifyAgain')} value={notifyAgain} onChange={setNotifyAgain} />
      <Button label={t('common.save')} disabled={isOffline} onPress={() => onSend({ notifyAgain })} />
    </>
  ) : (
    <Button
      icon={post.scheduledFor ? 'alarm' : 'send'}
      tone={post.urgent ? 'danger' : 'accent'}
      label={t(post.scheduledFor ? 'composer.schedule' : 'composer.send')}
      disabled={isOffline}
      onPress={onSend}
    />
  );
  return (
    <Sheet title={t('composer.preview')} onClose={onClose} footer={send}>
      <Recipients audienceAll={post.audienceAll} audienceGroupIds={post.audienceGroupIds} />
      <PostArticle post={{ authorName: profile.displayName, ...post }}>
        {post.options.map(({ label }) => (
          <ChoiceRow key={label} disabled label={label} multiple={post.multiSelect} />
        ))}
        {post.capacity !== null && (
          <Text variant="strong">{t('composer.places', { count: post.capacity })}</Text>
        )}
      </PostArticle>
    </Sheet>
  );
}
