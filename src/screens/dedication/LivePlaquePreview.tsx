import type { ReactNode, Ref } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useColors';

import type { DedicationForm } from './formProps';
import { PlaquePreview } from './PlaquePreview';

interface LivePlaquePreviewProps {
  form: DedicationForm;
  width: number;
  previewRef: Ref<View>;
}

export function LivePlaquePreview({ form, width, previewRef }: LivePlaquePreviewProps): ReactNode {
  const styles = useStyles();
  const lines = useWatch({ control: form.control, name: 'plaqueLines' });
  return (
    <View style={styles.backdrop}>
      <PlaquePreview ref={previewRef} lines={lines} width={width} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // Covers the fields that scroll beneath the preview.
  backdrop: {
    alignItems: 'center',
    marginHorizontal: -SPACING.lg,
    paddingBottom: SPACING.xs,
    backgroundColor: colors.background,
  },
}));
