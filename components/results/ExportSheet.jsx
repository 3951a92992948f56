import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownload } from '../../context/UploadProgressContext';
import { tablesOf } from '../../domain/exports';
import { useIsOffline } from '../../store/connection';
import { useExportPreviewQuery } from '../../store/results';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { QueryState } from '../ui/states';
import { Field } from '../ui/TextField';
import { ExportPreview } from './ExportPreview';
import { FormatChoice } from './FormatChoice';

export function ExportSheet({ post, initialTable, onClose }) {
  const { t } = useTranslation();
  const download = useDownload();
  const isOffline = useIsOffline();
  const tables = tablesOf(post);
  const [table, setTable] = useState(initialTable ?? tables[0]);
  const [format, setFormat] = useState('csv');
  const [optionColumns, setOptionColumns] = useState(false);
  // Null stands for every group.
  const [groupIds, setGroupIds] = useState(null);

  const offersColumns = post.options.length > 0 && ['answers', 'everyone'].includes(table);
  const params = { table, optionColumns: offersColumns && optionColumns, groupIds: groupIds?.join() };
  const preview = useExportPreviewQuery({ communityId: post.communityId, postId: post.id, ...params });
  const groups = preview.data?.groups ?? [];
  const lacksGroups = groupIds?.length === 0;

  return (
    <Sheet
      title={t('exports.title')}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t('exports.save')}
          disabled={isOffline || lacksGroups}
          onPress={() => download({ url: `/posts/${post.id}/results.${format}`, params })}
        />
      }
    >
      <Field
        label={t('fields.table')}
        hint={t(post.anonymous ? 'exports.anonymous' : `exports.details.${table}`)}
      >
        <Pills
          wrap
          label={t('fields.table')}
          options={tables.map((value) => ({ value, label: t(`exports.tables.${value}`) }))}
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
            {(data) => <ExportPreview preview={data} />}
          </QueryState>
        )}
      </Field>
      <FormatChoice value={format} onChange={setFormat} />
    </Sheet>
  );
}
