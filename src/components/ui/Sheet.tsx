import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. Put `Row`s in it directly, and other content in `SheetBody`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      accessibilityLabel={title}
      onClose={onClose}
      wrapperStyle={styles.wrapper}
      surfaceStyle={styles.surface}
    >
      <View style={styles.header}>
        <Text role="heading" variant="name" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      >
        {children}
      </ScrollView>
    </Overlay>
  );
}

export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().body}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.xl },
  surface: {
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  title: { flex: 1 },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
}));
