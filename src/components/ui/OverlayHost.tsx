import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useFeedback } from '@/hooks/useFeedback';

import { ConfirmationDialog } from './ConfirmationDialog';
import { PortalHost } from './Portal';

/** Draws dialogs and sheets over `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const isCovered = useStore(useFeedback().state, ({ overlayCount }) => overlayCount > 0);
  return (
    <PortalHost>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      <ConfirmationDialog />
    </PortalHost>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
