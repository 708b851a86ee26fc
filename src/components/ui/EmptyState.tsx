import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={30} />
        </View>
      )}
      <Text role="heading" variant={icon ? 'name' : 'headline'} style={styles.centred}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.centred}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xl },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.primaryContainer,
  },
  centred: { textAlign: 'center' },
}));
