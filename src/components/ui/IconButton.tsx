import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, accessibilityLabel, onPress, color = 'text', size = 24, isDisabled } = props;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={size} color={isDisabled ? 'divider' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
