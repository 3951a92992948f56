import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useCommunity } from '../../context/CommunityContext';
import { LIMITS } from '../../domain/limits';
import { planImport } from '../../domain/roster';
import { api } from '../../store/api';
import { useIsOffline } from '../../store/connection';
import { useGroups } from '../../store/groups';
import { showSuccess } from '../../utils/toast';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { List } from '../ui/List';
import { Pills } from '../ui/Pills';
import { Screen } from '../ui/Screen';
import { ColumnChoice } from './ColumnChoice';
import { ImportOptions } from './ImportOptions';
import { KINDS, kindOf, RosterRow } from './RosterRow';
import { SheetChoice } from './SheetChoice';
import { useSendRoster } from './useSendRoster';

export function RosterPreview({ source, preview, onReread, onBack, onImported }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { groups } = useGroups(useCommunity().communityId);
  const isOffline = useIsOffline();
  const send = useSendRoster();
  const [options, setOptions] = useState({ addGroups: true, inviteFormer: false, selfJoinGroups: [] });
  const [chosenKind, setChosenKind] = useState();

  const { toInvite, toRegroup, newGroups } = planImport(preview, options);
  const hasTooManyGroups = groups.length + newGroups.length > LIMITS.groupsPerCommunity;
  const action = toInvite.length > 0 ? 'send' : toRegroup.length > 0 ? 'onlyGroups' : 'nothingToDo';

  const rows = preview.rows.map((row, id) => ({ ...row, id }));
  const rowsOf = (kind) => rows.filter((row) => kindOf(row) === kind);
  const kinds = KINDS.filter((kind) => rowsOf(kind).length > 0);
  const kind = kinds.find((each) => each === chosenKind);
  const counted = (label, { length }) => t('invites.counted', { label, number: length });
  const filters = [
    { label: counted(t('common.all'), rows) },
    ...kinds.map((value) => ({ value, label: counted(t(`roster.kind.${value}`), rowsOf(value)) })),
  ];

  async function confirmImport() {
    const { invited } = await send('import', {
      ...source,
      ...options,
      selfJoinGroups: options.selfJoinGroups.join(),
    });
    dispatch(api.util.invalidateTags(['Invites', 'Groups', 'Members']));
    showSuccess(invited > 0 ? t('roster.sent', { count: invited }) : t('roster.imported'));
    onImported();
  }

  return (
    <Screen
      title={t('roster.previewTitle')}
      scroll={false}
      onBack={onBack}
      footer={
        <Button
          label={t(`roster.${action}`, { count: toInvite.length })}
          disabled={isOffline || hasTooManyGroups || action === 'nothingToDo'}
          onPress={confirmImport}
        />
      }
    >
      <List
        items={(kind ? [kind] : kinds).flatMap(rowsOf)}
        estimatedItemSize={140}
        header={
          <>
            {preview.sheets.length > 1 && (
              <SheetChoice source={source} preview={preview} onReread={onReread} />
            )}
            <ColumnChoice source={source} preview={preview} onReread={onReread} />
            <ImportOptions
              rows={rows}
              newGroups={newGroups}
              options={options}
              onChange={(change) => setOptions({ ...options, ...change })}
            />
            {hasTooManyGroups && (
              <Callout
                tone="danger"
                icon="warning"
                text={t('errors.too_many_groups', { max: LIMITS.groupsPerCommunity })}
              />
            )}
            {kinds.includes('problem') && (
              <Callout
                tone="attention"
                icon="warning"
                text={t('roster.problems', { count: rowsOf('problem').length })}
              />
            )}
            {kinds.length > 1 && (
              <Pills label={t('roster.show')} options={filters} value={kind} onChange={setChosenKind} />
            )}
          </>
        }
        renderItem={(row) => <RosterRow row={row} />}
      />
    </Screen>
  );
}
