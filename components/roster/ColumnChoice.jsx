import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN_ROLES } from '../../domain/roster';
import { messageOf } from '../../utils/toast';
import { toggled } from '../../utils/toggled';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { ChoiceRow, Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

const OFFERED_ROLES = COLUMN_ROLES.filter((role) => role !== 'code');
// A landline stands among the contacts, and would otherwise be lost.
const WORTH_KEEPING = ['ignore', 'contact', 'status'];

const titleOf = (t, { heading, index }) => heading || t('roster.column', { number: index + 1 });

function Column({ column, role, isKept, onRole, onKeep }) {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const title = titleOf(t, column);
  return (
    <View role="group" aria-label={title} className="gap-2 border-t border-line pt-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[120px] flex-1">
          <Text variant="strong">{title}</Text>
          {column.sample ? (
            <Text variant="caption" numberOfLines={1}>
              {t('roster.sample', { sample: column.sample })}
            </Text>
          ) : null}
        </View>
        <Button
          small
          variant="tinted"
          tone={role === 'ignore' ? 'neutral' : 'accent'}
          icon={isChoosing ? 'chevron-up' : 'chevron-down'}
          label={t(`roster.role.${role}`)}
          aria-expanded={isChoosing}
          onPress={() => setIsChoosing(!isChoosing)}
        />
      </View>
      {isChoosing && (
        <Pills
          wrap
          label={title}
          options={OFFERED_ROLES.map((value) => ({ value, label: t(`roster.role.${value}`) }))}
          value={role}
          onChange={onRole}
        />
      )}
      {(isKept || (WORTH_KEEPING.includes(role) && !column.isTitles && !column.sample.includes('@'))) && (
        <ChoiceRow multiple label={t('roster.keep')} checked={isKept} onPress={onKeep} />
      )}
    </View>
  );
}

function ColumnSheet({ columns, onReread, onClose }) {
  const { t } = useTranslation();
  const [roles, setRoles] = useState(columns.map(({ role }) => role));
  const [kept, setKept] = useState(columns.filter(({ keptAs }) => keptAs).map(({ index }) => index));
  const [error, setError] = useState();
  // Answers are about the people that the columns gave.
  const areRolesChanged = columns.some(({ role, index }) => role !== roles[index]);
  const apply = () =>
    onReread({ columns: roles, keepColumns: kept, ...(areRolesChanged && { answers: [] }) }).then(
      onClose,
      (refusal) => setError(messageOf(refusal)),
    );
  return (
    <Sheet
      title={t('roster.columns')}
      onClose={onClose}
      footer={
        <>
          <FieldError error={error} />
          <Button label={t('roster.apply')} onPress={apply} />
        </>
      }
    >
      <Text>{t('roster.columnsHint')}</Text>
      <Text variant="caption">{t('roster.keepHint')}</Text>
      {columns
        .filter(({ heading, sample }) => heading || sample)
        .map((column) => (
          <Column
            key={column.index}
            column={column}
            role={roles[column.index]}
            isKept={kept.includes(column.index)}
            onRole={(role) => setRoles(roles.map((other, at) => (at === column.index ? role : other)))}
            onKeep={() => setKept(toggled(kept, column.index))}
          />
        ))}
    </Sheet>
  );
}

/** Says which columns were read and kept, and has the roster read again with others. */
export function ColumnChoice({ source, preview, onReread, onSwitch }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const columns = preview.columns.map((column, index) => ({ ...column, index }));
  const titles = (wording, matches) => {
    const some = columns.filter((column) => column.sample && matches(column));
    return some.length > 0
      ? [t(wording, { names: some.map((column) => titleOf(t, column)).join(t('common.separator')) })]
      : [];
  };
  return (
    <>
      {!columns.some(({ role }) => role === 'contact') && (
        <Callout tone="attention" icon="warning" text={t('roster.noContactColumn')} />
      )}
      <MenuRow
        icon="grid"
        tone="success"
        label={t('roster.columns')}
        detail={[
          ...titles('roster.kept', ({ keptAs }) => keptAs),
          ...titles('roster.unused', ({ role, keptAs }) => role === 'ignore' && !keptAs),
          ...titles('roster.used', ({ role }) => role !== 'ignore'),
        ].join('\n')}
        detailLines={3}
        onPress={() => setIsOpen(true)}
      />
      {preview.canFillDown && (
        <Toggle
          label={t('roster.fillDown')}
          detail={t('roster.fillDownDetail')}
          value={Boolean(source.fillDown)}
          onChange={(fillDown) => onSwitch({ fillDown })}
        />
      )}
      {isOpen && <ColumnSheet columns={columns} onReread={onReread} onClose={() => setIsOpen(false)} />}
    </>
  );
}
