import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAudienceName } from '../posts/useAudienceName';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

const LABELS = { type: 'posts.filter.type', attachments: 'fields.attachmentIds' };

/** Gives a function that words one part of a draft. */
function usePartWording(draft) {
  const { t } = useTranslation();
  const audience = useAudienceName({ ...draft, toChosenPeople: draft.audienceMemberIds.length > 0 });
  const listed = (words) => words.filter(Boolean).join(t('common.separator'));
  const wordOptions = (options) =>
    listed(options.map(({ label, capacity }) => (capacity ? `${label} (${capacity})` : label)));
  const own = {
    type: t(`postTypes.${draft.type}`),
    audienceAll: audience,
    audienceGroupIds: audience,
    audienceMemberIds: t('composer.chosen.label', { count: draft.audienceMemberIds.length }),
    attachments: listed(draft.attachments.map(({ name }) => name)),
    answerPer: t(`composer.answerPer.${draft.answerPer}`),
    quorum: draft.quorum && t(`composer.quorum.${draft.quorum.moreThan ? 'over' : 'atLeast'}`, draft.quorum),
    questions:
      draft.questions.map(({ label, options }) => `\n${label} ${wordOptions(options)}`).join('') ||
      wordOptions(draft.options),
  };
  return (part) => {
    const value = part in own ? own[part] : draft[part];
    if (typeof value === 'boolean') return t(value ? 'composer.news.on' : 'composer.news.off');
    const words = value && typeof value === 'object' ? Object.values(value).join(' ') : value;
    return words || t('common.notSet');
  };
}

function ChangedParts({ edit: { saved, changed, disputed, settle } }) {
  const { t } = useTranslation();
  const word = usePartWording(saved);
  const parts = [...new Set([...disputed, ...changed])];
  if (parts.length === 0) return null;
  return (
    <Callout role="alert" tone="attention" icon="warning" text={t('changedMeanwhile.title')}>
      {parts.map((part) => {
        const label = t(LABELS[part] ?? `fields.${part}`);
        return (
          <View key={part} role="group" aria-label={t('composer.news.part', { label })} className="gap-2">
            <Text selectable variant="strong" colour="attention-ink">
              {t('changedMeanwhile.field', { label, value: word(part) })}
            </Text>
            {disputed.includes(part) && (
              <View className="flex-row flex-wrap gap-2">
                <Button small label={t('composer.news.takeTheirs')} onPress={() => settle(part, true)} />
                <Button
                  small
                  tone="attention"
                  label={t('composer.news.keepMine')}
                  onPress={() => settle(part, false)}
                />
              </View>
            )}
          </View>
        );
      })}
    </Callout>
  );
}

/** What has become of a post since an edit of it was begun. `edit` comes from `useEdit`. */
export function EditNews({ post, edit }) {
  const { t } = useTranslation();
  return (
    <>
      {post.heldBecause && (
        <Callout tone="danger" icon="warning" text={t(`posts.held.${post.heldBecause}`)} />
      )}
      {post.publishedAt && post.status === 'closed' && (
        <Callout tone="neutral" icon="lock-closed" text={t('errors.closed_to_edits')} />
      )}
      {edit.wentOut && <Callout role="alert" icon="send" text={t('composer.news.wentOut')} />}
      <ChangedParts edit={edit} />
    </>
  );
}
