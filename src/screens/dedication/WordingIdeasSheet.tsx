import { useState, type ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { RadioChips } from '@/components/ui/RadioChips';
import { Sheet, SheetBody } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { OCCASION_LABELS } from '@/domain/labels';
import type { Dedication, Occasion } from '@/domain/request';
import { getWordingIdeas } from '@/domain/wordingIdeas';
import { createStylesHook } from '@/hooks/useColors';

interface WordingIdeasSheetProps {
  dedication: Dedication;
  onSelect: (lines: string[], occasion: Occasion) => void;
  onClose: () => void;
}

export function WordingIdeasSheet({
  dedication,
  onSelect,
  onClose,
}: WordingIdeasSheetProps): ReactNode {
  const styles = useStyles();
  const [occasion, setOccasion] = useState(dedication.occasion ?? 'memory');
  const ideas = getWordingIdeas(occasion, dedication.honoreeName);

  return (
    <Sheet title="Wording ideas" onClose={onClose}>
      <SheetBody>
        <RadioChips
          accessibilityLabel="Ideas for"
          labels={OCCASION_LABELS}
          selectedValue={occasion}
          onSelect={setOccasion}
        />
        {ideas.map((lines) => (
          <Touchable
            key={lines.join()}
            accessibilityLabel={lines.join(', ')}
            onPress={() => onSelect(lines, occasion)}
            style={styles.idea}
          >
            <Text variant="name" style={styles.wording}>
              {lines.join('\n')}
            </Text>
          </Touchable>
        ))}
        {ideas.length === 0 && (
          <Notice message="The name doesn’t fit a plaque line. Shorten it, or remove any emoji, to see ideas." />
        )}
      </SheetBody>
    </Sheet>
  );
}

const useStyles = createStylesHook((colors) => ({
  idea: {
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  wording: { fontSize: 17, lineHeight: 25, textAlign: 'center' },
}));
