import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canGainGroups } from '../../domain/roster';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

const NAMES_SHOWN = 6;

function NewGroups({ names, selfJoinGroups, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  const title = t('roster.newGroups', { count: names.length });
  const openCount = names.filter((name) => selfJoinGroups.includes(name)).length;
  const sample =
    names.slice(0, NAMES_SHOWN).join(t('common.separator')) + (names.length > NAMES_SHOWN ? '…' : '');
  const kinds = openCount > 0 ? t('roster.someOpen', { number: openCount }) : t('roster.allAssigned');
  return (
    <>
      <MenuRow
        icon="people"
        tone="purple"
        label={title}
        detail={`${sample}\n${kinds}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close} footer={<Button label={t('common.done')} onPress={close} />}>
          <GroupPicker
            offerAll
            label={t('roster.selfJoin')}
            hint={t('roster.newGroupsHint')}
            groups={names.map((name) => ({ id: name, name }))}
            value={selfJoinGroups}
            onChange={onChange}
          />
        </Sheet>
      )}
    </>
  );
}

/** Offers only the choices that make a difference to this roster. */
export function ImportOptions({ rows, newGroups, options, onChange }) {
  const { t } = useTranslation();
  const concerned = {
    addGroups: rows.filter(canGainGroups).length,
    inviteFormer: rows.filter(({ standing }) => standing === 'former').length,
  };
  return (
    <>
      {newGroups.length > 0 && (
        <NewGroups
          names={newGroups}
          selfJoinGroups={options.selfJoinGroups}
          onChange={(selfJoinGroups) => onChange({ selfJoinGroups })}
        />
      )}
      {Object.entries(concerned).map(
        ([option, count]) =>
          count > 0 && (
            <Toggle
              key={option}
              label={t(`roster.${option}`, { count })}
              detail={t(`roster.${option}Detail`)}
              value={options[option]}
              onChange={(value) => onChange({ [option]: value })}
            />
          ),
      )}
    </>
  );
}
