import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupPicker } from '../groups/GroupPicker';
import { Button } from '../ui/Button';
import { Toggle } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

const NAMES_SHOWN = 6;

const sampleOf = (names, t) =>
  names.slice(0, NAMES_SHOWN).join(t('common.separator')) + (names.length > NAMES_SHOWN ? '…' : '');

function NewGroups({ preview: { newGroups, selfJoinGroups }, onReread }) {
  const { t } = useTranslation();
  // Null while the sheet is closed.
  const [ticked, setTicked] = useState(null);
  const close = () => setTicked(null);
  const title = t('roster.newGroups', { count: newGroups.length });
  const kinds =
    selfJoinGroups.length > 0
      ? t('roster.someOpen', { number: selfJoinGroups.length })
      : t('roster.allAssigned');
  return (
    <>
      <MenuRow
        icon="people"
        tone="purple"
        label={title}
        detail={`${sampleOf(newGroups, t)}\n${kinds}`}
        onPress={() => setTicked(selfJoinGroups)}
      />
      {ticked && (
        <Sheet
          title={title}
          onClose={close}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => onReread({ selfJoinGroups: ticked }).then(close)}
            />
          }
        >
          <GroupPicker
            offerAll
            label={t('roster.selfJoin')}
            hint={t('roster.newGroupsHint')}
            groups={newGroups.map((name) => ({ id: name, name }))}
            value={ticked}
            onChange={setTicked}
          />
        </Sheet>
      )}
    </>
  );
}

/** Offers only the choices that make a difference to this roster, and any that has been switched. */
export function ImportOptions({ source, preview, onReread, onSwitch }) {
  const { t } = useTranslation();
  const { rows, openClasses, outcome } = preview;
  const former = rows.filter(({ standing }) => standing === 'former').length;
  // Once they are brought back, the preview no longer counts them.
  const [formerAtFirst] = useState(former);
  const switches = [
    { name: 'assignClasses', isOn: true, matters: openClasses.length > 0 },
    { name: 'addGroups', isOn: true, matters: outcome.regrouped > 0 },
    { name: 'includeInactive', isOn: false, matters: rows.some(({ leftOutAs }) => leftOutAs === 'inactive') },
    { name: 'inviteFormer', isOn: false, matters: former > 0 },
  ];
  return (
    <>
      {preview.newGroups.length > 0 && <NewGroups preview={preview} onReread={onReread} />}
      {switches
        .filter(({ name, matters }) => matters || name in source)
        .map(({ name, isOn }) => (
          <Toggle
            key={name}
            label={t(`roster.${name}`, name === 'inviteFormer' ? { count: former || formerAtFirst } : {})}
            detail={t(`roster.${name}Detail`, { names: sampleOf(openClasses, t) })}
            value={source[name] ?? isOn}
            onChange={(value) => onSwitch({ [name]: value })}
          />
        ))}
    </>
  );
}
