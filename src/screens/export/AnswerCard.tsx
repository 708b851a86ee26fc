import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerText } from '@/components/AnswerText';
import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/constants/theme';
import { getGivenAnswers, type AnswerSection } from '@/domain/answers';
import { SECTION_TITLES } from '@/domain/sections';

interface AnswerCardProps {
  answerSection: AnswerSection;
  onChange: () => void;
  /** Shown above the answers. */
  children?: ReactNode;
}

export function AnswerCard({ answerSection, onChange, children }: AnswerCardProps): ReactNode {
  const title = SECTION_TITLES[answerSection.section];
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        <TextButton
          label="Change"
          accessibilityLabel={`Change ${title.toLowerCase()}`}
          onPress={onChange}
        />
      </View>
      <Divider />
      <View style={styles.answers}>
        {children}
        {getGivenAnswers(answerSection).map((answer) => (
          <View
            key={answer.label}
            accessible
            style={[styles.answer, answer.isPlaqueWording && styles.fullWidth]}
          >
            <AnswerText {...answer} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
  title: { flexShrink: 1, padding: SPACING.sm },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    padding: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  // Two short answers share a line; a longer one takes the line for itself.
  answer: { minWidth: '50%', maxWidth: '100%', paddingHorizontal: SPACING.sm },
  fullWidth: { width: '100%' },
});
