import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { joinPresent } from '@/domain/text';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string | null;
  titleColor?: ColorToken;
  /** A colour other than the default also emphasizes the subtitle. */
  subtitleColor?: ColorToken;
  subtitleLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`; pass null for nothing. */
  trailing?: ReactNode;
  /** Defaults to the title and subtitle. */
  accessibilityLabel?: string;
  onPress?: () => void;
}

/** A row of a `RowGroup` or a sheet. With `onPress`, the whole row is one control. */
export function Row(props: RowProps): ReactNode {
  const { title, subtitle, titleColor, subtitleColor, icon, leading, trailing, onPress } = props;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="outline" />;
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant={subtitleColor ? 'label' : 'secondary'}
            color={subtitleColor ?? 'textSecondary'}
            numberOfLines={props.subtitleLineCount}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      accessibilityLabel={props.accessibilityLabel ?? joinPresent([title, subtitle], ', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
