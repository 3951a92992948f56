import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { helpOptionIds } from '../../domain/tally';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/useTextScale';
import { RemindOthers } from './RemindOthers';
import { WriteToList } from './WriteToList';
import { wordGroup, wordRespondents } from './wording';

const NARROWEST_TILE = 96;

function Tile({ post, name, count, tone }) {
  const { t } = useTranslation();
  const [label, value] = [t(`safetyCheck.${name}`), wordRespondents(t, post, count)];
  const shownTone = count > 0 ? tone : 'neutral';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      className={`grow justify-between rounded-2xl px-3 py-2 bg-${shownTone}-tint`}
      style={{ flexBasis: NARROWEST_TILE * useTextScale() }}
    >
      <Text variant="label" colour={`${shownTone}-ink`}>
        {label}
      </Text>
      <Text variant="heading" colour={`${shownTone}-ink`}>
        {value}
      </Text>
    </View>
  );
}

/** Three figures that add up to everyone. Where no option is marked, "0 need help" would be a guess. */
export function SafetyFigures({ post, tally: { audienceSize, responders, needHelp } }) {
  const { t } = useTranslation();
  const isMarked = helpOptionIds(post).length > 0;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {isMarked && <Tile post={post} name="needHelp" tone="danger" count={needHelp} />}
        <Tile post={post} name="notHeard" tone="attention" count={audienceSize - responders} />
        <Tile post={post} name={isMarked ? 'others' : 'heard'} tone="success" count={responders - needHelp} />
      </View>
      {!isMarked && <Text variant="caption">{t('safetyCheck.unmarked')}</Text>}
    </>
  );
}

/** The rows of a safety check: everyone who needs help, once, and then each group with those not heard from. */
export function safetyRows({ groups, notHeard }) {
  const needingHelp = new Map(
    groups.flatMap((group) => group.needingHelp).map((person) => [person.id, person]),
  );
  const rowsOf = (group) => [
    { id: `heading ${group.id}`, kind: 'groupHeading', group },
    ...group.unheard.map((person) => ({ id: `${group.id} ${person.id}`, person, group })),
    ...(group.notHeard > group.unheard.length ? [{ id: `more ${group.id}`, kind: 'more', group }] : []),
  ];
  const isComplete = (group) => group.notHeard === 0;
  return [
    ...(needingHelp.size > 0 ? [{ id: 'help', kind: 'helpHeading' }] : []),
    ...[...needingHelp].map(([id, person]) => ({ id, person, response: person.response })),
    ...(notHeard > 0 ? [{ id: 'remind', kind: 'remind' }] : []),
    ...[...groups].sort((one, other) => isComplete(one) - isComplete(other)).flatMap(rowsOf),
  ];
}

function HeadingRow({ title, colour, children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-1">
      <Text role="heading" aria-level={2} variant="strong" colour={colour} className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A row of `safetyRows` that is not a person. */
export function SafetyRow({ post, row: { kind, group }, onShowWaiting }) {
  const { t } = useTranslation();
  if (kind === 'remind') return <RemindOthers post={post} />;
  if (kind === 'helpHeading')
    return (
      <HeadingRow title={t('safetyCheck.needHelp')} colour="danger-ink">
        <WriteToList post={post} view={{ list: 'responses', needsHelp: true }} variant="plain" />
      </HeadingRow>
    );
  const respondents = wordRespondents(t, post, group.notHeard);
  if (kind === 'more')
    return (
      <Button
        small
        variant="tinted"
        label={t('results.seeWaiting', { respondents })}
        onPress={onShowWaiting}
      />
    );
  const whole = wordRespondents(t, post, group.audienceSize);
  const isComplete = group.notHeard === 0;
  return (
    <HeadingRow title={wordGroup(t, post, group)}>
      <View className="shrink flex-row items-center gap-1">
        {isComplete && <Icon name="checkmark-circle" size={18} colour="success-ink" />}
        <Text variant="label" colour={isComplete ? 'success-ink' : 'attention-ink'} className="shrink">
          {t(isComplete ? 'safetyCheck.allHeard' : 'safetyCheck.notHeardOf', {
            respondents,
            part: group.notHeard,
            whole,
          })}
        </Text>
      </View>
    </HeadingRow>
  );
}
