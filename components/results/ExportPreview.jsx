import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { columnWidths } from '../../domain/exports';
import { Text } from '../ui/Text';
import { useTextScale } from '../ui/useTextScale';

const [LETTER_WIDTH, PADDING, WIDEST_COLUMN] = [8, 28, 220];

function Row({ cells, widths, isHeader }) {
  return (
    <View role="row" className={`flex-row ${isHeader ? 'bg-neutral-tint' : 'border-t border-line'}`}>
      {cells.map((cell, column) => (
        <View
          key={column}
          role={isHeader ? 'columnheader' : 'cell'}
          className="px-3 py-2"
          style={{ width: widths[column] }}
        >
          <Text variant={isHeader ? 'label' : 'caption'} colour="ink" numberOfLines={1}>
            {cell}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function ExportPreview({ preview: { header, rows, rowCount } }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const widths = columnWidths([header, ...rows]).map(
    (letters) => textScale * Math.min(WIDEST_COLUMN, letters * LETTER_WIDTH + PADDING),
  );
  return (
    <>
      <Text role="status" variant="strong" className="px-1">
        {rowCount > rows.length
          ? t('exports.firstRows', { shown: rows.length, total: rowCount })
          : t('exports.rows', { count: rowCount })}
      </Text>
      <ScrollView
        horizontal
        tabIndex={0}
        className="rounded-2xl border border-line"
        contentContainerClassName="grow"
      >
        <View role="table" aria-label={t('exports.preview')} className="grow">
          <Row isHeader cells={header} widths={widths} />
          {rows.map((cells, index) => (
            <Row key={index} cells={cells} widths={widths} />
          ))}
        </View>
      </ScrollView>
    </>
  );
}
