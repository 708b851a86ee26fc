import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIMITED_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  trailing?: ReactNode;
  /** Continues the colour of a gradient header below. */
  isTinted?: boolean;
}

export function TopBar({ title, trailing, isTinted }: TopBarProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, isTinted && styles.tinted, { paddingTop: insets.top }]}>
      <IconButton
        icon="arrow-back"
        accessibilityLabel="Back"
        color={isTinted ? 'onHeader' : 'text'}
        onPress={() => navigation.goBack()}
      />
      {!!title && (
        <Text
          role="heading"
          variant="bodyStrong"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
  },
  tinted: { backgroundColor: colors.headerStart },
  title: { flex: 1, textAlign: 'center' },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
}));
