import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { messageOf } from '../../utils/toast';
import { toggled } from '../../utils/toggled';
import { Button } from '../ui/Button';
import { ChoiceRow } from '../ui/ChoiceRow';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { FieldError } from '../ui/TextField';

function SheetPicker({ preview, onApply, onClose }) {
  const { t } = useTranslation();
  const [ticked, setTicked] = useState(preview.chosenSheets);
  const [error, setError] = useState();
  const areAllTicked = ticked.length === preview.sheets.length;
  const apply = () => onApply(ticked).then(onClose, (refusal) => setError(messageOf(refusal)));
  return (
    <Sheet
      title={t('fields.sheets')}
      onClose={onClose}
      footer={
        <>
          <FieldError error={error} />
          <Button label={t('roster.apply')} disabled={ticked.length === 0} onPress={apply} />
        </>
      }
    >
      <Text>{t('roster.sheetHint')}</Text>
      <ChoiceRow
        multiple
        label={t('common.all')}
        checked={areAllTicked}
        onPress={() => setTicked(areAllTicked ? [] : [...preview.sheets.keys()])}
      />
      <View role="group" aria-label={t('fields.sheets')} className="gap-2">
        {preview.sheets.map((name, index) => (
          <ChoiceRow
            key={index}
            multiple
            label={name}
            checked={ticked.includes(index)}
            onPress={() => setTicked(toggled(ticked, index))}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Says which of a workbook's sheets were read, and has the roster read again from others. */
export function SheetChoice({ preview, onReread }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { sheets, chosenSheets } = preview;
  return (
    <>
      <MenuRow
        icon="copy"
        tone="accent"
        label={t('roster.sheets', { number: chosenSheets.length, total: sheets.length })}
        detail={chosenSheets.map((index) => sheets[index]).join(t('common.separator'))}
        detailLines={2}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SheetPicker
          preview={preview}
          onApply={(ticked) =>
            onReread({ sheets: ticked, columns: undefined, keepColumns: undefined, answers: [] })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
