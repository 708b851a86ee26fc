import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useStore } from 'zustand';

import { useFeedback } from '@/hooks/useFeedback';

import { ConfirmationDialog } from './ConfirmationDialog';

/** Draws dialogs and sheets over `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(useFeedback().state, ({ overlayCount }) => overlayCount > 0);
  return (
    <Portal.Host>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      <ConfirmationDialog />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
