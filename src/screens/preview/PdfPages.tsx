import { memo, useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, useColors } from '@/hooks/useColors';
import { useServices } from '@/hooks/useServices';
import type { PdfViewerProps } from '@/services/types';

export const VIEWER_TIMEOUT_MS = 8000;
const LETTER_ASPECT_RATIO = 8.5 / 11;

interface PdfPagesProps {
  /** Null while the viewer must not mount yet. */
  uri: string | null;
  hasZoomHint: boolean;
  /** Called when the viewer throws, reports an error or times out. Must be a stable reference. */
  onFailure: () => void;
}

// Memoized, because the native viewer redraws whenever it receives props.
const Viewer = memo(function Viewer(props: PdfViewerProps): ReactNode {
  const { PdfViewer } = useServices();
  return <PdfViewer {...props} />;
});

export function PdfPages({ uri, hasZoomHint, onFailure }: PdfPagesProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const width = useWindowDimensions().width - 2 * SPACING.lg;
  const pageHeight = width / LETTER_ASPECT_RATIO;
  // The frame is shorter than a page on a small screen.
  const [frameHeight, setFrameHeight] = useState(pageHeight);
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [pageNumber, setPageNumber] = useState(1);
  const isLoading = pageCount === null;
  const caption = isLoading ? 'Opening your PDF…' : `Page ${pageNumber} of ${pageCount}`;
  useAnnouncement(isLoading ? null : caption);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(onFailure, VIEWER_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading, onFailure]);

  return (
    <>
      <View
        style={[styles.frame, { height: pageHeight }]}
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
      >
        <ErrorBoundary fallback={null} onError={onFailure}>
          {uri && (
            <Viewer
              uri={uri}
              width={width}
              height={frameHeight}
              backgroundColor={colors.divider}
              onLoad={setPageCount}
              onPageChange={setPageNumber}
              onError={onFailure}
            />
          )}
        </ErrorBoundary>
        {isLoading && (
          <View style={[StyleSheet.absoluteFill, styles.loading]}>
            <ActivityIndicator size="large" color={colors.primary} aria-hidden />
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <Text variant="secondaryMedium" color="textSecondary">
          {caption}
        </Text>
        {hasZoomHint && !isLoading && (
          <Text variant="secondary" color="textSecondary">
            · Pinch to zoom
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: 4,
    boxShadow: `0 0 0 1px ${colors.divider}, 0 4px 12px ${colors.shadow}`,
  },
  loading: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surface },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xs,
  },
}));
