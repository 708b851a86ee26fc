import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { findPark } from '@/data/parks';
import { getChoiceProblem, type ChoiceRank } from '@/domain/parkChoices';
import { getProblemLabel, RANK_ORDINALS } from '@/domain/parkMessages';
import type { ParkChoice, RequestType } from '@/domain/request';
import { joinPresent } from '@/domain/text';
import { createStylesHook } from '@/hooks/useColors';

const EMPTY_LABELS: Record<ChoiceRank, string> = { first: 'Pick a park', second: 'Optional' };
/** The slots never scroll away, so larger text would leave no room for the list. */
const MAX_FONT_SCALE = 1.3;

interface ChoiceSlotProps {
  rank: ChoiceRank;
  choice: ParkChoice | null;
  type: RequestType;
  isCompact: boolean;
  onPress: () => void;
}

export function ChoiceSlot({ rank, choice, type, isCompact, onPress }: ChoiceSlotProps): ReactNode {
  const styles = useStyles();
  const title = `${RANK_ORDINALS[rank]} choice`;
  const name = choice?.parkName ?? EMPTY_LABELS[rank];
  const problem = choice && getChoiceProblem(findPark(choice.parkId), type);
  const titleColor = problem ? 'warning' : 'primary';

  return (
    <Touchable
      accessibilityLabel={joinPresent(
        [title, name, problem && getProblemLabel(problem, type)],
        ', ',
      )}
      onPress={onPress}
      style={[
        styles.slot,
        isCompact && styles.compact,
        choice && styles.filled,
        problem && styles.flagged,
      ]}
    >
      <View style={styles.titleRow}>
        <Text
          variant="overline"
          color={choice ? titleColor : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {problem && <Icon name="alert-circle" size={14} color="warning" />}
      </View>
      <Text
        variant="secondaryMedium"
        color={choice ? 'text' : 'textSecondary'}
        numberOfLines={isCompact ? 1 : 2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  slot: {
    flexGrow: 1,
    gap: 2,
    padding: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  compact: { paddingVertical: SPACING.xs },
  filled: {
    borderStyle: 'solid',
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  flagged: { borderColor: colors.warning, backgroundColor: colors.warningContainer },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  title: { flexShrink: 1, letterSpacing: 0.6 },
}));
