import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { LIMITED_FONT_SCALE, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

const ACTION_WIDTH = 88;

interface SwipeToDeleteProps {
  /** The row closes when the list recycles it for another id. */
  itemId: string;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  useEffect(() => swipeableRef.current?.reset(), [itemId]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      renderRightActions={() => (
        // Screen readers use the card's own "Delete" action instead.
        <View aria-hidden style={styles.actionFrame}>
          <Touchable
            accessibilityLabel="Delete"
            tabIndex={-1}
            onPress={handleDelete}
            style={styles.action}
          >
            <Icon name="trash-outline" size={24} color="onDestructive" />
            <Text variant="label" color="onDestructive" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              Delete
            </Text>
          </Touchable>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { overflow: 'visible' },
  actionFrame: { width: ACTION_WIDTH },
  // Extends under the card, to fill the space behind its rounded corners.
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginStart: -2 * RADIUS.card,
    paddingStart: 2 * RADIUS.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.destructive,
  },
}));
