import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { columnWidths } from '../../domain/exports';
import { Text } from '../ui/Text';
import { useColours } from '../ui/useColours';
import { useTextScale } from '../ui/useTextScale';

// The padding allows for a short word of wide, bold letters, such as "Name".
const [LETTER_WIDTH, PADDING, WIDEST_COLUMN] = [8, 38, 180];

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

/** `isOutdated` marks the preview of earlier choices, shown while the next is on its way. */
export function ExportPreview({ preview: { header, rows, rowCount }, isOutdated }) {
  const { t } = useTranslation();
  const textScale = useTextScale();
  const colours = useColours();
  const [room, setRoom] = useState(Infinity);
  const widths = columnWidths([header, ...rows]).map(
    (letters) => textScale * Math.min(WIDEST_COLUMN, letters * LETTER_WIDTH + PADDING),
  );
  const overflows = widths.reduce((sum, width) => sum + width) > room;
  return (
    <>
      <View className="flex-row items-center gap-2 px-1">
        <Text role="status" variant="strong" className="shrink">
          {rowCount > rows.length
            ? t('exports.firstRows', { shown: rows.length, total: rowCount })
            : t('exports.rows', { count: rowCount })}
        </Text>
        {isOutdated && <ActivityIndicator aria-label={t('common.loading')} color={colours.accent} />}
      </View>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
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
      {overflows && (
        <Text variant="caption" className="px-1">
          {t('exports.moreColumns', { columns: header.length })}
        </Text>
      )}
    </>
  );
}
