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
  const answers = getGivenAnswers(answerSection);
  const changeButton = (
    <TextButton
      label="Change"
      accessibilityLabel={`Change ${title.toLowerCase()}`}
      onPress={onChange}
    />
  );

  // The type is one word, so it needs no heading of its own.
  if (answerSection.section === 'type') {
    return (
      <Card style={styles.header}>
        {answers.map((answer) => (
          <View key={answer.label} accessible style={styles.singleAnswer}>
            <AnswerText {...answer} />
          </View>
        ))}
        {changeButton}
      </Card>
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </Text>
        {changeButton}
      </View>
      <Divider />
      <View style={styles.answers}>
        {children && <View style={[styles.answer, styles.fullWidth]}>{children}</View>}
        {answers.map((answer) => (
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
  singleAnswer: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.md },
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
