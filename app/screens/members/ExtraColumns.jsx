import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blaming, RecordSheet } from '../../../components/directory/RecordSheet';
import { ERASING, useConfirmedChange } from '../../../components/directory/useConfirmedChange';
import { Badge } from '../../../components/ui/Badge';
import { Button } from '../../../components/ui/Button';
import { FormText } from '../../../components/ui/form';
import { MenuRow } from '../../../components/ui/MenuRow';
import { ShortList } from '../../../components/ui/MovingRows';
import { useRecordForm } from '../../../components/ui/recordForm';
import { Screen } from '../../../components/ui/Screen';
import { QueryState } from '../../../components/ui/states';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { extraColumnInput } from '../../../domain/households';
import { LIMITS } from '../../../domain/limits';
import { useIsOffline } from '../../../store/connection';
import {
  useAddExtraColumnMutation,
  useDeleteExtraColumnMutation,
  useExtraColumnsQuery,
  useRenameExtraColumnMutation,
} from '../../../store/households';
import { newClientId } from '../../../utils/clientId';
import { showSuccess } from '../../../utils/toast';

function DeleteButton({ column: { id, name, revision, valueCount }, onDone }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const deleteColumn = useConfirmedChange(useDeleteExtraColumnMutation(), 'extraColumns.deleting', ERASING);

  async function remove() {
    if (await deleteColumn({ name, number: valueCount }, { id, revision, valueCount })) onDone();
  }

  return (
    <Button
      small
      variant="tinted"
      tone="danger"
      icon="trash"
      label={t('extraColumns.delete')}
      disabled={isOffline}
      onPress={remove}
    />
  );
}

function ColumnSheet({ column, onClose }) {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const [addColumn] = useAddExtraColumnMutation();
  const [renameColumn] = useRenameExtraColumnMutation();
  const [clientId] = useState(newClientId);
  const form = useRecordForm({
    schema: extraColumnInput,
    record: column,
    valuesOf: ({ name = '' } = {}) => ({ name }),
    async onSave({ revision }, { name }) {
      const saving = column
        ? renameColumn({ communityId, id: column.id, name, revision })
        : addColumn({ communityId, name, clientId });
      await saving.unwrap().catch(blaming('name', /name_taken/));
      onClose();
      showSuccess(t('common.saved'));
    },
  });

  return (
    <RecordSheet form={form} title={column?.name ?? t('extraColumns.add')} onClose={onClose}>
      <FormText
        control={form.control}
        name="name"
        label={t('extraColumns.name')}
        hint={t('extraColumns.examples')}
        autoFocus={!column}
        onSubmitEditing={form.submit}
      />
      {column && <DeleteButton column={column} onDone={onClose} />}
    </RecordSheet>
  );
}

export function ExtraColumns() {
  const { t } = useTranslation();
  const query = useExtraColumnsQuery({ communityId: useCommunity().communityId });
  const isOffline = useIsOffline();
  const [isAdding, setIsAdding] = useState(false);
  const [openId, setOpenId] = useState(null);
  const open = query.currentData?.items.find(({ id }) => id === openId);
  return (
    <Screen
      title={t('fields.extraValues')}
      floatingAction={{ label: t('extraColumns.add'), onPress: () => setIsAdding(true), disabled: isOffline }}
    >
      <Text colour="neutral-ink">{t('extraColumns.intro', { max: LIMITS.extraColumns })}</Text>
      <QueryState query={query}>
        {({ items }) => (
          <ShortList ids={items.map(({ id }) => id)} className="gap-2">
            {items.map(({ id, name, valueCount }) => (
              <MenuRow key={id} icon="list" tone="amber" label={name} onPress={() => setOpenId(id)}>
                <Badge label={t('common.people', { count: valueCount })} />
              </MenuRow>
            ))}
          </ShortList>
        )}
      </QueryState>
      {isAdding && <ColumnSheet onClose={() => setIsAdding(false)} />}
      {open && <ColumnSheet column={open} onClose={() => setOpenId(null)} />}
    </Screen>
  );
}
