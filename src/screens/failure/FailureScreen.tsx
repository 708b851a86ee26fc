import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '@/components/illustrations/Landscape';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderGradient } from '@/components/ui/HeaderGradient';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook } from '@/hooks/useColors';
import type { LaunchFailure } from '@/store/launch';

type Failure = LaunchFailure | 'renderError';

const FAILURE_TEXTS: Record<Failure, { title: string; message: string }> = {
  unknown: {
    title: 'Couldn’t open your requests',
    message: 'Nothing has been erased. Try again. If this keeps happening, restart your phone.',
  },
  storageFull: {
    title: 'Your phone’s storage is full',
    message: 'Nothing has been erased. Free some space, then try again.',
  },
  newerVersion: {
    title: 'Heartwood needs an update',
    message:
      'Your requests were saved by a newer version. Nothing has been erased. Update the app to open them.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Heartwood couldn’t show that screen. Your requests are still here.',
  },
};

interface FailureScreenProps {
  failure: Failure;
  onRetry: () => void;
}

/** Shown in place of the navigator, so it uses neither navigation nor the store. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message } = FAILURE_TEXTS[failure];
  useAnnouncement(title);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView>
        <HeaderGradient style={{ paddingTop: insets.top + SPACING.xl }}>
          <Landscape />
        </HeaderGradient>
        <EmptyState title={title} message={message} />
      </ScrollView>
      <BottomBar>
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      </BottomBar>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
