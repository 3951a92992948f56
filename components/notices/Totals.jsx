import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REASONS } from '../../domain/notices';
import { CsvButton } from '../files/CsvButton';
import { Badge } from '../ui/Badge';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { useDates } from '../ui/useDates';
import { REASON_TONES } from './reasons';

const countInWords = (t, reason, counts) => `${t(`notices.reasons.${reason}`)} ${counts[reason]}`;

/** The totals by reason, and the heading of the people listed below them. */
export function ReasonTotals({ range: { from, to }, totals: { byReason, byPerson } }) {
  const { t } = useTranslation();
  const { date } = useDates();
  return (
    <>
      <Text role="status" variant="strong" className="px-1">
        {from === to ? date(from) : t('notices.range', { from: date(from), to: date(to) })}
      </Text>
      <Section title={t('notices.byReason')}>
        <View className="flex-row flex-wrap gap-2">
          {REASONS.map((reason) => (
            <View
              key={reason}
              accessible
              role="group"
              aria-label={countInWords(t, reason, byReason)}
              className={`min-w-[72px] grow items-center rounded-2xl p-3 bg-${REASON_TONES[reason]}-tint`}
            >
              <Text variant="label" colour={`${REASON_TONES[reason]}-ink`}>
                {t(`notices.reasons.${reason}`)}
              </Text>
              <Text variant="title">{byReason[reason]}</Text>
            </View>
          ))}
        </View>
      </Section>
      <View className="flex-row flex-wrap gap-2">
        <CsvButton className="grow" url="/notices.csv" period={{ from, to }} label={t('notices.csv.list')} />
        <CsvButton
          className="grow"
          url="/notices/totals.csv"
          period={{ from, to }}
          label={t('notices.csv.totals')}
        />
      </View>
      <Section title={t('notices.byPerson')} hint={byPerson.length === 0 && t('notices.nobody')} />
    </>
  );
}

export function PersonTotals({ person }) {
  const { t } = useTranslation();
  return (
    <View
      role="article"
      className="flex-row flex-wrap items-center gap-2 rounded-2xl border border-line bg-card px-4 py-3"
    >
      <View className="shrink grow">
        <Text variant="strong">{person.targetName}</Text>
        {person.childId && (
          <Text variant="caption">
            {[...person.groupNames, person.senderName].filter(Boolean).join(' · ')}
          </Text>
        )}
      </View>
      {REASONS.filter((reason) => person[reason] > 0).map((reason) => (
        <Badge key={reason} tone={REASON_TONES[reason]} label={countInWords(t, reason, person)} />
      ))}
    </View>
  );
}
