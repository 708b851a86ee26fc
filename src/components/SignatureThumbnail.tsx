import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/theme';
import { createStrokePath, type Stroke } from '@/domain/signature';
import { getSignatureBounds } from '@/domain/signatureImage';
import { useAppStore } from '@/hooks/useAppStore';
import { createStylesHook, useColors } from '@/hooks/useColors';

import { CroppedSignature, type CroppedSignatureProps } from './CroppedSignature';

/** Points for each logical unit. It keeps small initials from being enlarged to fill the card. */
const MAX_SCALE = 0.6;

interface SignatureThumbnailProps {
  requestId: string;
  applicantName: string;
}

function createImage(strokes: Stroke[]): CroppedSignatureProps {
  const paths = strokes.map((stroke) => createStrokePath(stroke));
  return { paths, bounds: getSignatureBounds(strokes) };
}

/** Draws the saved strokes, so it needs no PNG. */
export function SignatureThumbnail(props: SignatureThumbnailProps): ReactNode {
  const { requestId, applicantName } = props;
  const styles = useStyles();
  const colors = useColors();
  const store = useAppStore();
  const [image, setImage] = useState<CroppedSignatureProps | 'loading' | 'failed'>('loading');

  useEffect(() => {
    store
      .loadStrokes(requestId)
      .then(createImage)
      .then(setImage, () => setImage('failed'));
  }, [store, requestId]);

  if (image === 'failed') {
    const message = 'Choose Sign again to replace it.';
    return <Notice tone="error" title="Couldn’t show your signature" message={message} />;
  }
  return (
    <View style={styles.card}>
      <View style={styles.imageFrame}>
        {image === 'loading' ? (
          <ActivityIndicator aria-label="Loading your signature" color={colors.signatureGuide} />
        ) : (
          <View
            accessible
            role="img"
            aria-label="Your saved signature"
            style={[styles.image, { maxWidth: image.bounds.width * MAX_SCALE }]}
          >
            <CroppedSignature {...image} />
          </View>
        )}
      </View>
      {!!applicantName && (
        <Text variant="secondary" color="signatureLabel" style={styles.name}>
          {applicantName}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.signatureBackground,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  imageFrame: { height: 120, alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
  name: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.signatureGuide,
    textAlign: 'center',
  },
}));
