import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDownload } from '../../context/UploadProgressContext';
import { EXPORT_FORMATS, tablesOf, wordingFor } from '../../domain/exports';
import { useIsOffline } from '../../store/connection';
import { useExportPreviewQuery } from '../../store/exports';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { ExportPreview } from './ExportPreview';

export function ExportSheet({ post, initialTable, onClose }) {
  const { t } = useTranslation();
  const download = useDownload();
  const isOffline = useIsOffline();
  const tables = tablesOf(post);
  const [table, setTable] = useState(initialTable ?? tables[0]);
  const [optionColumns, setOptionColumns] = useState(false);
  // Null stands for every group.
  const [groupIds, setGroupIds] = useState(null);

  const offersColumns = post.options.length > 0 && ['answers', 'everyone'].includes(table);
  const params = { table, optionColumns: offersColumns && optionColumns, groupIds: groupIds?.join() };
  const preview = useExportPreviewQuery({ communityId: post.communityId, postId: post.id, ...params });
  const groups = preview.data?.groups ?? [];
  const lacksGroups = groupIds?.length === 0;
  const word = wordingFor(t, post);

  return (
    <Sheet
      title={t('exports.title')}
      onClose={onClose}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {EXPORT_FORMATS.map((format) => (
            <Button
              key={format}
              small
              className="grow"
              icon="share-outline"
              label={t(`exports.saveAs.${format}`)}
              disabled={isOffline || lacksGroups}
              onPress={() => download({ url: `/posts/${post.id}/results.${format}`, params })}
            />
          ))}
        </View>
      }
    >
      <Field label={t('fields.table')} hint={word(post.anonymous ? 'anonymous' : `details.${table}`)}>
        <Pills
          wrap
          label={t('fields.table')}
          options={tables.map((value) => ({ value, label: word(`tables.${value}`) }))}
          value={table}
          onChange={setTable}
        />
      </Field>
      {offersColumns && (
        <Toggle label={t('fields.optionColumns')} value={optionColumns} onChange={setOptionColumns} />
      )}
      {groups.length > 0 && (
        <Toggle
          label={t('exports.someGroups')}
          value={groupIds !== null}
          onChange={(isOn) => setGroupIds(isOn ? [] : null)}
        />
      )}
      {groupIds && (
        <GroupPicker label={t('fields.groupIds')} groups={groups} value={groupIds} onChange={setGroupIds} />
      )}
      <Field label={t('exports.preview')} hint={lacksGroups && t('exports.chooseGroups')}>
        {!lacksGroups && (
          // The last preview stays until the next has come, so that the sheet does not jump.
          <QueryState query={{ ...preview, currentData: preview.isError ? undefined : preview.data }}>
            {(data) => <ExportPreview preview={data} isOutdated={!preview.currentData} />}
          </QueryState>
        )}
      </Field>
      <Text variant="caption" className="px-1">
        {t('exports.formatHint')}
      </Text>
    </Sheet>
  );
}
