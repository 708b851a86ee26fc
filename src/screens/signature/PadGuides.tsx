import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LIMITED_FONT_SCALE, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

interface PadGuidesProps {
  applicantName: string;
  isHintVisible: boolean;
}

/** The baseline and its labels, drawn under the strokes. */
export function PadGuides({ applicantName, isHintVisible }: PadGuidesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.aboveBaseline}>
        {isHintVisible && (
          <>
            <Icon name="pencil-outline" size={18} color="signatureLabel" />
            <Text color="signatureLabel" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
              Sign here
            </Text>
          </>
        )}
      </View>
      <View style={styles.belowBaseline}>
        <Text
          variant="secondary"
          color="signatureLabel"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {applicantName}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  aboveBaseline: {
    height: '69%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.signatureGuide,
  },
  belowBaseline: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
}));
