import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { SPACING } from '@/constants/theme';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useStoredPdf } from '@/hooks/useStoredPdf';
import type { ScreenProps } from '@/navigation/routes';

import { PdfPages } from './PdfPages';
import { useIsTransitionFinished } from './useIsTransitionFinished';
import { ViewerFallback } from './ViewerFallback';

/** Below this window height, in text-scaled points, the pages need the room that hints take. */
const MIN_HEIGHT_FOR_HINTS = 640;

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactNode {
  const { requestId } = route.params;
  const { isPdfOutdated, submittedAt } = useRequest(requestId);
  const { sharing } = useServices();
  const { showSnackbar } = useFeedback();
  const { locatePdf, locatePdfToSend } = useStoredPdf(requestId);
  const { height, fontScale } = useWindowDimensions();
  const hasHints = height / fontScale >= MIN_HEIGHT_FOR_HINTS;

  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => void locatePdf().then(setUri), [locatePdf]);
  // Android's viewer can crash if it is unmounted while drawing, as in an interrupted transition.
  const isTransitionFinished = useIsTransitionFinished();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const showFallback = useCallback(() => setHasViewerFailed(true), []);

  const { runAction: sharePdf } = useAsyncAction(
    async () => {
      const sharedUri = await locatePdfToSend('Share anyway');
      if (sharedUri) await sharing.shareFile(sharedUri, 'application/pdf');
    },
    () => showSnackbar({ message: 'Sharing didn’t open. Try again.' }),
  );

  return (
    <Screen
      header={<TopBar title="Preview" />}
      footer={<Button label="Share" icon="share-outline" onPress={sharePdf} />}
    >
      <View style={styles.content}>
        {hasViewerFailed ? (
          <ViewerFallback requestId={requestId} />
        ) : (
          <PdfPages
            uri={isTransitionFinished ? uri : null}
            hasZoomHint={hasHints}
            onFailure={showFallback}
          />
        )}
        <RowGroup>
          {isPdfOutdated ? (
            <Row
              icon="time-outline"
              title="This PDF is outdated"
              titleColor="warning"
              subtitle={hasHints ? 'Create a new one with your changes' : null}
              onPress={() => navigation.popTo('Export', { requestId })}
            />
          ) : (
            <Row
              icon="paper-plane-outline"
              title={submittedAt ? 'Next steps' : 'Send it to the City'}
              subtitle={hasHints ? 'How to send it, and what comes next' : null}
              onPress={() => navigation.navigate('NextSteps', { requestId })}
            />
          )}
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
