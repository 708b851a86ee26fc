import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFeedback } from '@/hooks/useFeedback';

import { FadeIn } from './FadeIn';
import { Portal } from './Portal';

interface OverlayProps {
  accessibilityLabel: string;
  /** Also called by a tap on the backdrop and by Android's back button. */
  onClose: () => void;
  wrapperStyle?: StyleProp<ViewStyle>;
  surfaceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The base of dialogs and sheets; it is open while mounted. The portal passes props on one render
 * late, so a text input inside must keep its value in a component that is also inside.
 */
export function Overlay(props: OverlayProps): ReactNode {
  const { accessibilityLabel, onClose, wrapperStyle, surfaceStyle, children } = props;
  const navigation = useContext(NavigationContext);
  const { registerOverlay } = useFeedback();
  useEffect(() => registerOverlay(), [registerOverlay]);
  useEffect(() => Keyboard.dismiss(), []);
  useAnnouncement(accessibilityLabel);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <FadeIn role="dialog" aria-modal aria-label={accessibilityLabel} style={styles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={wrapperStyle}
            contentContainerStyle={styles.container}
          >
            <View style={[styles.container, surfaceStyle]}>
              <NavigationContext value={navigation}>{children}</NavigationContext>
            </View>
          </Modal>
        </FadeIn>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  container: { flexShrink: 1 },
});
