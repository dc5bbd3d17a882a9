import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Column } from './Column';

interface Props<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  header?: ReactNode;
  onEndReached?: () => void;
}

/** A virtualized list whose rows together look like one card. */
export function CardList<Item>({
  items,
  renderRow,
  header,
  onEndReached,
}: Props<Item>) {
  // A browser hides a covered screen, so every row measures 0 and FlashList would
  // render them all. Phones keep the layout.
  const isFocused = useIsFocused();
  if (!isFocused && Platform.OS === 'web') return null;

  return (
    <FlashList
      data={items}
      tabIndex={0}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column className={clsx('gap-3 pt-4', header && 'pb-3')}>
          {header}
        </Column>
      }
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item, index }) => (
        <Column>
          <View
            className={clsx(
              'overflow-hidden border-x border-t border-rule bg-card',
              index === 0 && 'rounded-t-lg',
              index === items.length - 1 && 'rounded-b-lg border-b',
            )}
          >
            {renderRow(item)}
          </View>
        </Column>
      )}
    />
  );
}
