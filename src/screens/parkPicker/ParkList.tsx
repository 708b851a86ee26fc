import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { Coordinates, Park } from '@/domain/park';
import { getChoiceRank } from '@/domain/parkChoices';
import type { ParkSection } from '@/domain/parkList';
import type { ParkChoices } from '@/domain/request';

import { ParkRow } from './ParkRow';

/** A section's heading or one of its parks. */
type Item = string | { park: Park; section: ParkSection };

// Scroll anchoring would follow a row through each new search result.
const SCROLL_ANCHORING = { disabled: true };

/** About one row. Each keystroke renders every row within this distance of the screen. */
const DRAW_DISTANCE = 100;

export interface ParkListRef {
  scrollToTop(): void;
}

interface ParkListProps {
  ref: Ref<ParkListRef>;
  /** A new value scrolls the list to its top. */
  sections: ParkSection[];
  choices: ParkChoices;
  origin: Coordinates | null;
  header: ReactNode;
  emptyState: ReactElement;
  bottomInset: number;
  onOpenPark: (parkId: string) => void;
}

function toItems(section: ParkSection): Item[] {
  const rows = section.parks.map((park) => ({ park, section }));
  return section.heading === null ? rows : [section.heading, ...rows];
}

function getItemKey(item: Item): string {
  return typeof item === 'string' ? item : item.park.id;
}

function getItemType(item: Item): string {
  return typeof item === 'string' ? 'heading' : 'park';
}

export function ParkList({ ref, ...props }: ParkListProps): ReactNode {
  const { sections, choices, origin, header, emptyState, bottomInset, onOpenPark } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  const headerHeightRef = useRef(0);
  const scrollOffsetRef = useRef(0);
  const items = useMemo(() => sections.flatMap(toItems), [sections]);

  const scrollToOffset = useCallback((offset: number) => {
    scrollOffsetRef.current = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
  }, []);

  useEffect(() => scrollToOffset(0), [sections, scrollToOffset]);
  useImperativeHandle(ref, () => ({ scrollToTop: () => scrollToOffset(0) }));

  /** Keeps the visible rows in place when the header grows or shrinks above them. */
  function handleHeaderLayout({ nativeEvent }: LayoutChangeEvent): void {
    const previousHeight = headerHeightRef.current;
    const { height } = nativeEvent.layout;
    headerHeightRef.current = height;
    const offset = scrollOffsetRef.current;
    if (offset > previousHeight) scrollToOffset(offset + height - previousHeight);
  }

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) => {
      if (typeof item === 'string') {
        return (
          <Text role="heading" variant="label" color="textSecondary" style={styles.heading}>
            {item}
          </Text>
        );
      }
      const { park, section } = item;
      return (
        <ParkRow
          park={park}
          rank={getChoiceRank(choices, park.id)}
          origin={origin}
          isLocationShown={!!section.isLocationMatch}
          isFirst={park === section.parks[0]}
          isLast={park === section.parks.at(-1)}
          onPress={onOpenPark}
        />
      );
    },
    [choices, origin, onOpenPark],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={<View onLayout={handleHeaderLayout}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingBottom: bottomInset + SPACING.lg }}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2 * SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
});
