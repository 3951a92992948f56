import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tablesOf, wordingFor } from '../../domain/exports';
import { NO_GROUP } from '../../domain/groups';
import { useIsOffline } from '../../store/connection';
import { useExportChoicesQuery, useExportPreviewQuery } from '../../store/exports';
import { GroupPicker } from '../groups/GroupPicker';
import { Toggle } from '../ui/ChoiceRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { QueryState } from '../ui/states';
import { Text } from '../ui/Text';
import { Field } from '../ui/TextField';
import { ExportPreview } from './ExportPreview';
import { exportOf } from './exportQuery';
import { FormatButtons } from './FormatButtons';
import { ListLayout, useListLayout } from './ListLayout';

const NO_CHOICES = { groups: [], columns: [], extraColumns: [] };

/** It opens on `shown`, the list on screen. That list's filters hold for as long as its table is chosen. */
export function ExportSheet({ post, shown, onClose }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const tables = tablesOf(post);
  const { table: shownTable = tables[0], filters } = exportOf(shown);
  const { groupId, ...otherFilters } = filters;
  const isOneGroup = groupId !== undefined && groupId !== NO_GROUP;
  const [table, setTable] = useState(shownTable);
  // Null stands for every group.
  const [groupIds, setGroupIds] = useState(isOneGroup ? [groupId] : null);
  const [keepsFilters, setKeepsFilters] = useState(true);

  const thePost = { communityId: post.communityId, postId: post.id };
  const choices = useExportChoicesQuery(thePost, { refetchOnMountOrArgChange: true });
  const { groups } = choices.data ?? NO_CHOICES;
  const layout = useListLayout(post, table, choices.data ?? NO_CHOICES);
  const shownFilters = isOneGroup ? otherFilters : filters;
  const offersFilters = table === shownTable && Object.keys(shownFilters).length > 0;
  const params = {
    table,
    groupIds: groupIds?.join(),
    ...(offersFilters && keepsFilters && shownFilters),
    ...layout.params,
  };
  const preview = useExportPreviewQuery({ ...thePost, ...params }, { skip: !choices.data });
  const lacksGroups = groupIds?.length === 0;
  const word = wordingFor(t, post);

  return (
    <Sheet
      title={t('exports.title')}
      onClose={onClose}
      footer={
        <FormatButtons
          path={`/posts/${post.id}/results`}
          params={params}
          disabled={isOffline || lacksGroups || !choices.data}
        />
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
      {offersFilters && (
        <Toggle label={t('exports.onlyShown')} value={keepsFilters} onChange={setKeepsFilters} />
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
      <ListLayout layout={layout} />
      <Field label={t('exports.preview')} hint={lacksGroups && t('exports.chooseGroups')}>
        {!lacksGroups && (
          // The last preview stays until the next has come, so that the sheet does not jump.
          <QueryState
            query={
              choices.data ? { ...preview, currentData: preview.isError ? undefined : preview.data } : choices
            }
          >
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
