import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store/connection';
import { showSuccess } from '../../utils/toast';
import { FormText } from '../ui/form';
import { Screen } from '../ui/Screen';
import { useLeaveGuard } from '../ui/useLeaveGuard';
import { AnswerFields } from './AnswerFields';
import { AttachmentsField } from './AttachmentsField';
import { AudienceFields } from './AudienceFields';
import { ComposerFooter } from './ComposerFooter';
import { DraftsToPeople, ResumedDraft } from './DraftNotes';
import { EditNews } from './EditNews';
import { AddEventButton, EventFields } from './EventFields';
import { outcomeOf } from './outcome';
import { PreviewSheet } from './PreviewSheet';
import { SendingFields } from './SendingFields';
import { TypeField } from './TypeField';
import { useDraft } from './useDraft';

/** Writes a new post, or edits `post`. `draftId` names a draft to chosen people. `onSent` receives the saved post. */
export function Composer({ post, draftId, isAnswered, onSent }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isOut = Boolean(post?.publishedAt);
  const [previewed, setPreviewed] = useState(null);
  const [isUploading, setIsUploading] = useState(false);
  const { form, edit, send, discard, isResumed } = useDraft({
    post,
    draftId,
    isAnswered,
    onValid: setPreviewed,
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  // The draft keeps everything but files that are still on their way.
  useLeaveGuard(isUploading);

  async function finish(request, wasOut) {
    const saved = await send(request).catch((error) => {
      // The preview no longer shows what would be saved, and the form says what has changed.
      if (error.code === 'stale') setPreviewed(null);
      throw error;
    });
    setPreviewed(null);
    showSuccess(t(wasOut ? 'common.saved' : outcomeOf(saved)));
    onSent(saved);
  }

  const footer = <ComposerFooter form={form} showsAudience={!isOut} disabled={isOffline || isUploading} />;
  return (
    <Screen title={t(post ? 'composer.editTitle' : 'composer.title')} footer={footer}>
      {isResumed && <ResumedDraft onDiscard={discard} />}
      {post && <EditNews post={post} edit={edit} />}
      {!post && !draftId && <DraftsToPeople />}
      {!isOut && <TypeField form={form} />}
      <FormText control={control} name="title" label={t('fields.title')} />
      <FormText multiline control={control} name="body" label={t('fields.body')} />
      <AttachmentsField form={form} isUploading={isUploading} onUploading={setIsUploading}>
        <AddEventButton form={form} />
      </AttachmentsField>
      <EventFields control={control} />
      {type !== 'announcement' && (
        <AnswerFields form={form} type={type} isOut={isOut} isAnswered={isAnswered} />
      )}
      <AudienceFields form={form} post={post} isAnswered={isAnswered} />
      <SendingFields control={control} type={type} isOut={isOut} />
      {previewed && <PreviewSheet {...previewed} onSend={finish} onClose={() => setPreviewed(null)} />}
    </Screen>
  );
}
