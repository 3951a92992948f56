import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommunity } from '../../context/CommunityContext';
import { useIsOffline } from '../../store/connection';
import { PostArticle } from '../posts/PostArticle';
import { useAudienceName } from '../posts/useAudienceName';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Toggle } from '../ui/ChoiceRow';
import { DOUBLE_TAP_MS } from '../ui/Pressable';
import { Sheet } from '../ui/Sheet';
import { FormPreview } from './FormPreview';
import { Recipients } from './Recipients';

const GROUPS_NAMED = 12;

/** `post` is what `request` would make. `onSend` takes the request, and whether it corrects a post that is out. */
export function PreviewSheet({ post, request, onSend, onClose }) {
  const { t } = useTranslation();
  const { profile } = useCommunity();
  const audienceName = useAudienceName(post, GROUPS_NAMED);
  const [notifyAgain, setNotifyAgain] = useState(false);

  // "Send" appears where "Preview" was, so the second half of a double tap would send the post unseen.
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const pause = setTimeout(() => setHasSettled(true), DOUBLE_TAP_MS);
    return () => clearTimeout(pause);
  }, []);
  const disabled = useIsOffline() || !hasSettled;

  const send = post.publishedAt ? (
    <>
      <Toggle
        label={t('fields.notifyAgain')}
        detail={t('composer.notifyAgainDetail')}
        value={notifyAgain}
        onChange={setNotifyAgain}
      />
      <Button
        label={t('common.save')}
        disabled={disabled}
        onPress={() => onSend({ ...request, notifyAgain }, true)}
      />
    </>
  ) : (
    <Button
      icon={post.scheduledFor ? 'alarm' : 'send'}
      tone={post.urgent ? 'danger' : 'accent'}
      label={t(post.scheduledFor ? 'composer.schedule' : 'composer.send')}
      disabled={disabled}
      onPress={() => onSend(request, false)}
    />
  );
  return (
    <Sheet title={t('composer.preview')} onClose={onClose} footer={send}>
      {(!post.publishedAt || notifyAgain) && <Recipients name={audienceName} post={post} />}
      {post.publishedAt && request.urgent && (
        <Callout tone="danger" icon="warning" text={t('composer.madeUrgent')} />
      )}
      <PostArticle post={{ authorName: profile.displayName, ...post }}>
        <FormPreview post={post} />
      </PostArticle>
    </Sheet>
  );
}
