import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PersonCard } from '../invites/PersonCard';
import { ChoiceRow } from '../ui/ChoiceRow';
import { Text } from '../ui/Text';

const TONES = {
  look: 'amber',
  leaveOut: 'danger',
  change: 'purple',
  paper: 'attention',
  add: 'accent',
  none: 'neutral',
};

/** In the order listed: what needs attention comes first. */
export const KINDS = Object.keys(TONES);

export function kindOf({ action, willInvite, notes, questions }) {
  // A note on someone who does not change has been seen at an earlier import.
  if (questions.length > 0 || (notes.length > 0 && ['add', 'change'].includes(action))) return 'look';
  return action === 'add' && !willInvite ? 'paper' : action;
}

function Question({ question, chosen, onChoose }) {
  return (
    <View role="radiogroup" aria-label={question.text} className="gap-2">
      <Text variant="label" colour="amber-ink">
        {question.text}
      </Text>
      {question.choices.map(({ value, label }) => (
        <ChoiceRow key={value} label={label} checked={value === chosen} onPress={() => onChoose(value)} />
      ))}
    </View>
  );
}

/** `answerTo(question)` gives the choice that is ticked, and `onAnswer(question, value)` ticks another. */
export function RosterRow({ row, answerTo, onAnswer }) {
  const { t } = useTranslation();
  const listed = (values) => values.join(t('common.separator'));
  const kind = kindOf(row);
  const place = row.problem
    ? t('roster.lineProblem', { line: listed(row.lines), problem: row.problem })
    : t('roster.lines', { count: row.lines.length, lines: listed(row.lines) });
  const origin = row.sheets.length > 0 ? t('roster.inSheets', { sheets: listed(row.sheets), place }) : place;
  const children = row.children.map(({ name, groups, number }) => {
    const where = [listed(groups), number && t('roster.classNumber', { number })].filter(Boolean).join(' ');
    return t(where ? 'roster.childIn' : 'roster.child', { name, place: where });
  });
  const captions = (texts, colour) =>
    texts.map((text, index) => (
      <Text key={index} variant="caption" colour={colour}>
        {text}
      </Text>
    ));
  return (
    <PersonCard
      name={row.name}
      destination={row.destination}
      groupNames={row.groups}
      badge={{ tone: TONES[kind], label: t(`roster.kind.${kind}`) }}
      aside={!row.problem && <Text variant="caption">{origin}</Text>}
    >
      {captions(children, 'neutral-ink')}
      {row.problem && captions([origin], row.action === 'leaveOut' ? 'danger-ink' : 'neutral-ink')}
      {captions(row.changes, 'accent-ink')}
      {captions(row.notes, 'amber-ink')}
      {row.questions.map((question) => (
        <Question
          key={question.choices[0].value}
          question={question}
          chosen={answerTo(question)}
          onChoose={(value) => onAnswer(question, value)}
        />
      ))}
    </PersonCard>
  );
}
