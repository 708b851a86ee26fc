import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from './Text';

interface SectionHeadingProps {
  children: string;
  variant?: 'bodyMedium' | 'name' | 'title';
}

export function SectionHeading({ children, variant = 'name' }: SectionHeadingProps): ReactNode {
  return (
    <Text role="heading" variant={variant} style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs } });
