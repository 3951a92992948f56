import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodPreview } from '../../../components/exports/PeriodPreview';
import { Button } from '../../../components/ui/Button';
import { DateField } from '../../../components/ui/DateField';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { Field } from '../../../components/ui/TextField';
import { useCommunity } from '../../../context/CommunityContext';
import { useDownload } from '../../../context/UploadProgressContext';
import { archiveQuery, EXPORT_FORMATS } from '../../../domain/exports';
import { fiscalPeriodAround } from '../../../domain/fiscalYear';
import { issueWording } from '../../../domain/issues';
import { todayIn } from '../../../domain/time';
import { useIsOffline } from '../../../store/connection';
import { fetchArchive, usePeriodPreviewQuery } from '../../../store/exports';

function presetsOf({ timeZone, fiscalStartMonth }) {
  const yearAt = (yearsLater) => fiscalPeriodAround(todayIn(timeZone), fiscalStartMonth, yearsLater);
  return { thisYear: yearAt(0), lastYear: yearAt(-1) };
}

export function ExportPeriod() {
  const { t } = useTranslation();
  const { communityId, community } = useCommunity();
  const download = useDownload(fetchArchive);
  const isOffline = useIsOffline();
  const presets = presetsOf(community);
  const [period, setPeriod] = useState(presets.thisYear);
  const [format, setFormat] = useState('csv');
  const { success, error } = archiveQuery.safeParse(period, { error: issueWording(t) });
  const preview = usePeriodPreviewQuery({ communityId, ...period }, { skip: !success });
  const names = Object.keys(presets);

  return (
    <Screen
      title={t('exports.period.title')}
      footer={
        <Button
          icon="share-outline"
          label={t('exports.period.save')}
          disabled={isOffline || !success || !preview.currentData?.postCount}
          onPress={() => download({ url: '/results.zip', params: { ...period, format } })}
        />
      }
    >
      <Text>{t('exports.period.intro')}</Text>
      <Pills
        wrap
        label={t('exports.period.presets')}
        options={names.map((value) => ({ value, label: t(`exports.period.${value}`) }))}
        value={names.find((name) => presets[name].from === period.from && presets[name].to === period.to)}
        onChange={(name) => setPeriod(presets[name])}
      />
      <View className="flex-row flex-wrap gap-3">
        {['from', 'to'].map((end) => (
          <DateField
            key={end}
            className="min-w-[160px] flex-1"
            label={t(`fields.${end}`)}
            value={period[end]}
            onChange={(date) => setPeriod({ ...period, [end]: date })}
            error={error?.issues.find(({ path }) => path[0] === end)?.message}
          />
        ))}
      </View>
      <Field label={t('fields.format')} hint={t('exports.formatHint')}>
        <Pills
          wrap
          label={t('fields.format')}
          options={EXPORT_FORMATS.map((value) => ({ value, label: t(`exports.formats.${value}`) }))}
          value={format}
          onChange={setFormat}
        />
      </Field>
      {success && <QueryState query={preview}>{(data) => <PeriodPreview preview={data} />}</QueryState>}
    </Screen>
  );
}
