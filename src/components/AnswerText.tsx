import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FONTS } from '@/constants/theme';
import type { Answer } from '@/domain/answers';

import { Text } from './ui/Text';

/** A label above its value. Each line is its own text, so it takes its own writing direction. */
export function AnswerText({ label, value, isPlaqueWording }: Answer): ReactNode {
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      {value.split('\n').map((line, index) => (
        <Text key={index} style={[styles.line, isPlaqueWording && styles.wording]}>
          {line || ' '}
        </Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'left' },
  wording: { fontFamily: FONTS.serif },
});
