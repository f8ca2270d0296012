import type { ReactNode } from 'react';
import { SectionList } from 'react-native';
import { View, YStack } from 'tamagui';

import { SPACE } from '../../../core/theme/metrics';
import { SectionLabel } from '../../components/SectionLabel';
import { BORDERED_SURFACE } from '../../components/surfaces';

interface GroupedListProps<Item> {
  /** Scrolls with the rows, so that a small screen with the keyboard open can show them. */
  header?: ReactNode;
  /** A group without items is omitted. */
  groups: { title: string; data: readonly Item[] }[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
}

/** In viewport heights. The default of 21 would render hundreds of rows after each keystroke. */
const WINDOW_SIZE = 3;

/** A virtualised list whose groups look like `RowGroup`. It has its own gutters. */
export function GroupedList<Item>({ header, groups, getKey, renderRow, emptyState }: GroupedListProps<Item>) {
  return (
    <SectionList
      sections={groups.filter(({ data }) => data.length > 0)}
      keyExtractor={getKey}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Clipping would take the focus from a text field in the header on Android.
      removeClippedSubviews={false}
      contentContainerStyle={{ paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl }}
      ListHeaderComponent={<YStack gap="$md">{header}</YStack>}
      ListEmptyComponent={<View paddingTop="$md">{emptyState}</View>}
      renderSectionHeader={({ section }) => (
        <View paddingTop="$md" paddingBottom="$sm">
          <SectionLabel>{section.title}</SectionLabel>
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <RowFrame isFirst={index === 0} isLast={index === section.data.length - 1}>
          {renderRow(item)}
        </RowFrame>
      )}
    />
  );
}

function RowFrame({ isFirst, isLast, children }: { isFirst: boolean; isLast: boolean; children: ReactNode }) {
  const topRadius = isFirst ? '$group' : 0;
  const bottomRadius = isLast ? '$group' : 0;
  return (
    <View
      {...BORDERED_SURFACE}
      marginTop={isFirst ? 0 : -BORDERED_SURFACE.borderWidth}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      overflow="hidden"
    >
      {children}
    </View>
  );
}
