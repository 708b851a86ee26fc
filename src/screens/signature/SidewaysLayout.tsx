import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { fitSize, orientSize, PAD_SIZE } from '@/domain/signaturePad';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useColors';

import type { PadLayoutProps } from './padLayout';
import { SIDEWAYS_BUTTON_SIZE, SidewaysButton } from './SidewaysButton';
import { SidewaysView } from './SidewaysView';

const MARGIN = SPACING.md;

/** The whole screen, read with the phone's top to the left. The app itself stays in portrait. */
export function SidewaysLayout(props: PadLayoutProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const padSize = fitSize(orientSize(PAD_SIZE, 'sideways'), {
    width: width - 2 * MARGIN,
    height: height - top - bottom - SIDEWAYS_BUTTON_SIZE.height - 3 * MARGIN,
  });
  useAnnouncement('Larger pad. Turn your phone so that its top is on your left.');

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="auto" />
      <View>
        {props.renderPad(padSize)}
        <SidewaysView parentSize={padSize} style={styles.notice}>
          <Text role="heading" variant="label" color="signatureLabel" style={styles.heading}>
            Signature
          </Text>
          {props.notice}
        </SidewaysView>
      </View>
      <View style={[styles.buttons, { minWidth: padSize.width }]}>
        <SidewaysButton
          label="Smaller"
          accessibilityLabel="Smaller pad"
          icon="contract-outline"
          onPress={props.onResize}
        />
        <SidewaysButton
          label="Undo"
          icon="arrow-undo-outline"
          isDisabled={!props.canUndo}
          onPress={props.onUndo}
        />
        <SidewaysButton
          label="Clear"
          icon="trash-outline"
          isDisabled={!props.canClear}
          onPress={props.onClear}
        />
        <SidewaysButton
          label="Save"
          icon="checkmark"
          isPrimary
          isBusy={props.isSaving}
          onPress={props.onSave}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: MARGIN,
    backgroundColor: colors.background,
  },
  notice: { gap: SPACING.xs, padding: SPACING.sm },
  heading: { marginTop: SPACING.xs, marginStart: SPACING.lg },
  // Reversed, so that the first button is at the top when the phone is sideways.
  buttons: { flexDirection: 'row-reverse', justifyContent: 'space-between', gap: SPACING.sm },
}));
