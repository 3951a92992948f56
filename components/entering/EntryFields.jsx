import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { wordRespondent } from '../../domain/tally';
import { CommentField, QuestionFields } from '../answers/QuestionFields';
import { addressOf, contactOf } from '../delivery/recipientWording';
import { CallButton } from '../results/ContactButton';
import { wordPlacing } from '../results/wording';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Text } from '../ui/Text';

function Person({ person }) {
  const { t } = useTranslation();
  const contact = contactOf(person);
  const name = wordRespondent(t, person);
  const others = person.adults.map(({ displayName }) => displayName).filter((adult) => adult !== name);
  const details = [person.reading, wordPlacing(t, person), ...others, contact && addressOf(contact)];
  return (
    <View className="min-h-[46px] flex-row items-center gap-3 px-1">
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text selectable variant="caption">
          {details.filter(Boolean).join(t('results.between'))}
        </Text>
      </View>
      {contact && <CallButton name={name} contact={contact} />}
    </View>
  );
}

function OneTapOptions({ question, onSave }) {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {question.label ? <Text className="px-1">{question.label}</Text> : null}
      <Text variant="caption" className="px-1">
        {t('entering.oneTap')}
      </Text>
      {question.options.map(({ id, label, needsHelp }) => (
        <Button
          key={id}
          variant="tinted"
          tone={needsHelp ? 'danger' : 'accent'}
          label={label}
          onPress={() => onSave({ [question.id]: [id] })}
        />
      ))}
    </View>
  );
}

function Fields({ post, entry: { conflict, takesOneTap, values, faults, isSaving, change, save } }) {
  const { t } = useTranslation();
  if (conflict)
    return (
      <Callout role="alert" tone="attention" icon="alert-circle" text={t(`entering.conflicts.${conflict}`)} />
    );
  if (takesOneTap) return <OneTapOptions question={post.questions[0]} onSave={save} />;
  const fields = { values, faults, disabled: isSaving, onChange: change };
  const atFault = post.questions.filter(({ id, label }) => label && faults[id]).map(({ label }) => label);
  return (
    <>
      <QuestionFields compact post={post} {...fields} />
      <CommentField {...fields} />
      {atFault.length > 0 && (
        <Text variant="label" colour="danger-ink" className="px-1">
          {t('answer.check', { fields: atFault.join(t('common.separator')) })}
        </Text>
      )}
    </>
  );
}

/** Whom an answer is for, and its fields. `entry` is that of useEntry.js. */
export function EntryFields({ post, person, entry }) {
  return (
    <>
      <Person person={person} />
      <Fields post={post} entry={entry} />
    </>
  );
}
