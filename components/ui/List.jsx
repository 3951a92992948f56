import { LegendList } from '@legendapp/list/react-native';
import { View } from 'react-native';
import { itemsOf } from '../../store/api';
import { COLUMN } from './Page';
import { END_SPACE, roomAtEnd } from './Screen';
import { ShowMore } from './ShowMore';
import { MovingRows, SettledRow } from './MovingRows';
import { QueryState, usableData } from './states';
import { useAction } from './useAction';
import { useBottomClearance } from './useBottomClearance';

const idOf = (item) => String(item.id);

const inColumn = (content, Frame = View) =>
  content ? (
    <Frame>
      <View className={`${COLUMN} gap-3 pb-3`}>{content}</View>
    </Frame>
  ) : null;

/** A long list that draws only the rows in view. `renderItem` takes the item and its index. */
export function List({ items, renderItem, header, footer, ...props }) {
  const clearance = useBottomClearance();
  return (
    <MovingRows ids={items.map(props.keyExtractor ?? idOf)}>
      <LegendList
        data={items}
        keyExtractor={idOf}
        renderItem={({ item, index }) => inColumn(renderItem(item, index), SettledRow)}
        extraData={renderItem}
        estimatedItemSize={80}
        recycleItems={false}
        ListHeaderComponent={inColumn(header)}
        ListFooterComponent={inColumn(footer, SettledRow)}
        keyboardShouldPersistTaps="handled"
        {...roomAtEnd(clearance + END_SPACE)}
        {...props}
      />
    </MovingRows>
  );
}

/** A `List` over an infinite query, with pull to refresh and its loading, `empty` and error states. `afterRows` follows the last row. */
export function PagedList({ query, items = itemsOf(usableData(query)), empty, afterRows, ...props }) {
  const [refresh, refreshing] = useAction(() => query.refetch());
  const more = query.hasNextPage && <ShowMore query={query} />;
  return (
    <List
      items={items}
      footer={
        items.length === 0 && !more ? <QueryState query={query}>{() => empty}</QueryState> : more || afterRows
      }
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onRefresh={refresh}
      refreshing={refreshing}
      {...props}
    />
  );
}
