import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { FormText } from '../ui/form';
import { Screen } from '../ui/Screen';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { AnswerFields } from './AnswerFields';
import { AttachmentsField } from './AttachmentsField';
import { AudienceFields } from './AudienceFields';
import { ComposerFooter } from './ComposerFooter';
import { PreviewSheet } from './PreviewSheet';
import { SendingFields } from './SendingFields';
import { TypeField } from './TypeField';
import { useDraft } from './useDraft';
import { useFixedFields } from './useFixedFields';

/** Writes a new post, or edits `post`. `onSent` receives the saved post. */
export function Composer({ post, draftId, isAnswered, onSent }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isOut = Boolean(post?.publishedAt);
  const sent = isOut ? post : undefined;
  const [previewed, setPreviewed] = useState(null);
  const [isUploading, setIsUploading] = useState(false);
  const { form, send, discard, isResumed } = useDraft(post, draftId, setPreviewed);
  const { control } = form;
  const [type, attachments] = useWatch({ control, name: ['type', 'attachments'] });
  useFixedFields(form, sent, isAnswered);
  // The draft keeps everything but files that are still on their way.
  useLeaveGuard(isUploading);

  async function finish(choices) {
    const saved = await send({ ...previewed, ...choices });
    setPreviewed(null);
    const sent = saved.reachesNobody ? 'composer.sentToNobody' : 'composer.sent';
    const outcome = saved.scheduledFor ? 'composer.scheduled' : sent;
    showSuccess(t(isOut ? 'common.saved' : outcome));
    onSent(saved);
  }

  const footer = <ComposerFooter form={form} showsAudience={!isOut} disabled={isOffline || isUploading} />;
  return (
    <Screen title={t(post ? 'composer.editTitle' : 'composer.title')} footer={footer}>
      {isResumed && (
        <Callout icon="document-text" text={t('composer.resumed')}>
          <Button
            small
            variant="plain"
            icon="trash-outline"
            className="-my-2 self-end"
            label={t('composer.discard.label')}
            onPress={discard}
          />
        </Callout>
      )}
      {!isOut && <TypeField form={form} />}
      <FormText control={control} name="title" label={t('fields.title')} />
      <FormText multiline control={control} name="body" label={t('fields.body')} />
      <AttachmentsField form={form} isUploading={isUploading} onUploading={setIsUploading} />
      <AnswerFields control={control} type={type} isOut={isOut} isAnswered={isAnswered} />
      <AudienceFields form={form} sent={sent} />
      <SendingFields control={control} type={type} isOut={isOut} />
      {previewed && (
        <PreviewSheet
          post={{
            ...post,
            ...previewed,
            attachments,
            toChosenPeople: previewed.audienceMemberIds.length > 0,
          }}
          onSend={finish}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Screen>
  );
}
