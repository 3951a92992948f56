import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEND_LABELS, wordWhoSees } from '../../domain/answerWording';
import { placesLeft } from '../../domain/responses';
import { useIsOffline } from '../../store/connection';
import { Button } from '../ui/Button';
import { ShortList } from '../ui/MovingRows';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';
import { RespondentFields } from './RespondentFields';
import { SavedAnswer } from './SavedAnswer';

const idOf = ({ respondent }) => respondent.id;

function WhoSees({ post, compact }) {
  const { t } = useTranslation();
  // That administrators see an answer goes without saying on a card.
  if (compact && !post.anonymous && !post.leadersHelp) return null;
  return (
    <Text variant="caption" className="px-1">
      {wordWhoSees(t, post)}
    </Text>
  );
}

/** Names the fields at fault beside the button, as on a long form they are out of sight. */
function FaultSummary({ post, entries }) {
  const { t } = useTranslation();
  const labelOf = (key) => post.questions.find(({ id }) => id === key)?.label ?? t('fields.comment');
  const fields = entries
    .filter(({ wasTried }) => wasTried)
    .flatMap(({ respondent: { name }, faults }) =>
      Object.keys(faults).map((key) => [entries.length > 1 && name, labelOf(key)].filter(Boolean).join(' ')),
    );
  if (fields.length === 0 || (post.questions.length < 2 && entries.length < 2)) return null;
  return <FieldError error={t('answer.check', { fields: fields.join(t('common.separator')) })} />;
}

/** The form, for `answers` as `useAnswers` gives them: a part for each respondent, and one button. */
export function OpenAnswer({ post, answers, compact }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const [addedIds, setAddedIds] = useState([]);
  // The household's adults without an account are offered, not asked for.
  const isShown = (entry) =>
    entry.respondent.own || entry.respondent.response || entry.isChanged || addedIds.includes(idOf(entry));
  const entries = answers.entries.filter(isShown);
  const offered = answers.entries.filter((entry) => !isShown(entry));

  const isRecruitment = post.type === 'recruitment';
  const changed = entries.filter(({ isChanged }) => isChanged);
  const blank = entries.filter(({ respondent, isChanged }) => !respondent.answered && !isChanged);
  // One of several applies only when chosen, while everyone is asked a question.
  const isChoosingWho = isRecruitment && entries.length > 1 && changed.length === 0;
  const toSend = changed.length > 0 ? changed : blank;
  const isEditing = changed.length > 0 && changed.every(({ respondent }) => respondent.answered);
  // The button still works, as a place may have come free a moment ago.
  const looksFull = !isEditing && placesLeft(post.capacity, post.responders) === 0;

  return (
    <View className={compact ? 'gap-2' : 'gap-4'}>
      {post.respondents
        .filter(({ answered, response }) => answered && !response)
        .map((respondent) => (
          <SavedAnswer key={respondent.id} post={post} respondent={respondent} />
        ))}
      {entries.map((entry, place) => (
        <RespondentFields
          key={idOf(entry)}
          {...{ post, answers, entry, compact }}
          before={entries[place - 1]}
          isNamed={entries.length > 1 || post.answerPer === 'child' || !entry.respondent.own}
          isAmongOthers={entries.length > 1}
          disabled={isOffline || answers.isSending}
        />
      ))}
      <ShortList ids={offered.map(idOf)} className="gap-2">
        {offered.map(({ respondent: { id, name } }) => (
          <Button
            key={id}
            small
            variant="tinted"
            icon="person-add"
            label={t('answer.alsoFor', { name })}
            onPress={() => setAddedIds([...addedIds, id])}
          />
        ))}
      </ShortList>
      {(!compact || toSend.length > 0) && <WhoSees post={post} compact={compact} />}
      <FaultSummary post={post} entries={entries} />
      {changed.length > 0 && (
        <Text variant="label" colour="attention-ink" className="px-1">
          {t(isEditing ? 'answer.unsentChanges' : 'answer.unsent')}
        </Text>
      )}
      {changed.length > 0 && blank.length > 0 && !isRecruitment && (
        <Text variant="caption" className="px-1">
          {t('answer.leavesOut', {
            names: blank.map(({ respondent }) => respondent.name).join(t('common.separator')),
          })}
        </Text>
      )}
      {toSend.length > 0 && (
        <Button
          small={compact}
          label={t(isEditing ? 'answer.change' : SEND_LABELS[post.type])}
          disabled={isOffline || isChoosingWho}
          onPress={() => answers.send(toSend)}
          {...(looksFull && { variant: 'tinted', tone: 'neutral' })}
        />
      )}
      {isEditing && (
        <Button small variant="plain" label={t('answer.undo')} onPress={() => answers.discard(changed)} />
      )}
    </View>
  );
}
