import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useConfirm } from '../../context/DialogContext';
import { valuesOf, wordValue } from '../../domain/answerValues';
import { helpOptionIds, wordRespondent } from '../../domain/tally';
import { useIsOffline } from '../../store/connection';
import { targetOf, useRemoveAnswerMutation } from '../../store/results';
import { showSuccess } from '../../utils/toast';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { useTextScale } from '../ui/useTextScale';
import { ContactButton } from './ContactButton';
import { wordEnteredBy, wordPlacing } from './wording';

const NARROWEST_NAME = 96;

function Answers({ post: { questions }, response, helpIds }) {
  const { t } = useTranslation();
  const values = valuesOf(questions, response);
  return questions.map((question) => {
    const words = wordValue(question, values[question.id], t('common.separator'));
    const needsHelp = question.options.some(({ id }) => helpIds.includes(id));
    if (!words) return null;
    return (
      <View key={question.id} className="flex-row flex-wrap items-center gap-x-2">
        {needsHelp && <Icon name="warning" size={18} colour="danger-ink" />}
        {question.label ? (
          <Text variant="caption" colour="neutral-ink" className="shrink">
            {question.label}
          </Text>
        ) : null}
        <Text selectable variant="strong" colour={needsHelp ? 'danger-ink' : 'accent-ink'} className="shrink">
          {words}
        </Text>
      </View>
    );
  });
}

function ReleaseButton({ post, person, response }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [removeAnswer] = useRemoveAnswerMutation();
  const name = wordRespondent(t, person);

  async function release() {
    const words = {
      title: t('results.release.title', { name }),
      body: t('results.release.body'),
      confirmLabel: t('results.release.label'),
    };
    if (!(await confirm({ ...words, icon: 'person-remove', tone: 'danger' }))) return;
    const { respondentId } = person;
    await removeAnswer({ ...targetOf(post), respondentId, revision: response.revision }).unwrap();
    showSuccess(t('results.release.done', { name }));
  }
  return (
    <Button
      small
      variant="tinted"
      tone="neutral"
      label={t('results.release.label')}
      aria-label={t('results.actionFor', { action: t('results.release.label'), name })}
      disabled={useIsOffline()}
      onPress={release}
    />
  );
}

/** The reader answers for themselves, their household and their children on the post. */
function OwnAnswerButton({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      label={t('entering.own')}
      onPress={() => navigation.navigate('Post', { postId: post.id })}
    />
  );
}

function Actions({ post, person, response, onEnter }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isOwn = post.respondents.some(({ id, own }) => own && id === person.respondentId);
  if (post.status !== 'open') return null;
  if (response && response.via !== 'entered')
    return (
      post.type === 'recruitment' &&
      post.can.releasePlaces && <ReleaseButton {...{ post, person, response }} />
    );
  if (!response && isOwn) return <OwnAnswerButton post={post} />;
  if (!post.can.enterAnswers || person.hasLeft) return null;
  const action = t(response ? 'entering.correct' : 'entering.open');
  return (
    <Button
      small
      variant="tinted"
      label={action}
      aria-label={t('results.actionFor', { action, name: wordRespondent(t, person) })}
      disabled={isOffline}
      onPress={() => onEnter({ person, response })}
    />
  );
}

/** Someone whom the post counts, with their `response` if they gave one. */
export function PersonResult({ post, person, response, onEnter }) {
  const { t } = useTranslation();
  const { dateTime } = useDates();
  const flexBasis = NARROWEST_NAME * useTextScale();
  const isApplicant = post.type === 'recruitment' && Boolean(response);
  const helpIds = helpOptionIds(post).filter((id) => response?.optionIds.includes(id));
  const needsPaper = !response && ['paper', 'invited'].includes(person.reach);
  const details = [
    wordPlacing(t, person),
    needsPaper && t(`followUp.states.${person.reach}`),
    person.hasLeft && person.displayName && t('common.formerMember'),
  ].filter(Boolean);
  const look = helpIds.length > 0 ? 'border-danger bg-danger-tint' : 'border-line bg-card';
  return (
    <View testID="person-result" className={`gap-1 rounded-2xl border-2 px-4 py-2.5 ${look}`}>
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        {isApplicant && <Badge filled tone="accent" label={String(response.turn)} />}
        <View className="shrink grow" style={{ flexBasis }}>
          <Text variant="strong">{wordRespondent(t, person)}</Text>
          {details.length > 0 && (
            <Text variant="caption" colour="neutral-ink">
              {details.join(t('results.between'))}
            </Text>
          )}
        </View>
        {(post.type === 'safety' || needsPaper) && <ContactButton person={person} />}
        <Actions {...{ post, person, response, onEnter }} />
      </View>
      {response && (
        <>
          <Answers post={post} response={response} helpIds={helpIds} />
          {response.comment ? <Text selectable>{response.comment}</Text> : null}
          <Text variant="caption" colour="neutral-ink">
            {dateTime(isApplicant ? response.createdAt : response.updatedAt)}
            {response.via === 'entered' && t('results.between') + wordEnteredBy(t, response.savedBy ?? {})}
          </Text>
        </>
      )}
    </View>
  );
}
