import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COLUMN_ROLES } from '../../domain/roster';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Section } from '../ui/Card';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Pills } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { useAction } from '../ui/useAction';

const titleOf = (t, { heading, index }) => heading || t('roster.column', { number: index + 1 });

function ColumnSheet({ columns, onApply, onClose }) {
  const { t } = useTranslation();
  const [roles, setRoles] = useState(columns.map(({ role }) => role));
  const options = COLUMN_ROLES.map((value) => ({ value, label: t(`roster.role.${value}`) }));
  const assign = (index, role) => setRoles(roles.map((other, at) => (at === index ? role : other)));
  return (
    <Sheet
      title={t('roster.columns')}
      onClose={onClose}
      footer={<Button label={t('roster.apply')} onPress={() => onApply(roles).then(onClose)} />}
    >
      <Text>{t('roster.columnsHint')}</Text>
      {columns
        .filter(({ heading, sample }) => heading || sample)
        .map((column) => (
          <Section
            key={column.index}
            title={titleOf(t, column)}
            hint={column.sample && t('roster.sample', { sample: column.sample })}
          >
            <Pills
              wrap
              label={titleOf(t, column)}
              options={options}
              value={roles[column.index]}
              onChange={(role) => assign(column.index, role)}
            />
          </Section>
        ))}
    </Sheet>
  );
}

/** Says which columns were read, and has the roster read again with others. */
export function ColumnChoice({ source, preview, onReread }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [setFillDown] = useAction((fillDown) => onReread({ ...source, fillDown }));
  const columns = preview.columns.map((column, index) => ({ ...column, index }));
  const titles = (wording, isUsed) => {
    const some = columns.filter(({ role, sample }) => sample && (role !== 'ignore') === isUsed);
    return some.length > 0
      ? [t(wording, { names: some.map((column) => titleOf(t, column)).join(t('common.separator')) })]
      : [];
  };
  return (
    <>
      {!columns.some(({ role }) => role === 'contact') && (
        <Callout tone="danger" icon="warning" text={t('roster.noContactColumn')} />
      )}
      <MenuRow
        icon="grid"
        tone="success"
        label={t('roster.columns')}
        detail={[...titles('roster.used', true), ...titles('roster.unused', false)].join('\n')}
        onPress={() => setIsOpen(true)}
      />
      {preview.canFillDown && (
        <Toggle
          label={t('roster.fillDown')}
          detail={t('roster.fillDownDetail')}
          value={Boolean(source.fillDown)}
          onChange={setFillDown}
        />
      )}
      {isOpen && (
        <ColumnSheet
          columns={columns}
          onApply={(roles) => onReread({ ...source, columns: roles.join() })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
