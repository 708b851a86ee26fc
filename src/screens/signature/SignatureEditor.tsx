import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/Notice';
import { getApplicantName } from '@/domain/applicant';
import type { CommemorativeRequest } from '@/domain/request';
import { clearDrawing, isDrawingFull, undoLastAction } from '@/domain/signatureDrawing';
import { useFeedback } from '@/hooks/useFeedback';

import { CaptureView } from './CaptureView';
import { createDrawingStore } from './drawingStore';
import { describePad, DISCARD_CONFIRMATION, PAD_FULL_MESSAGE } from './messages';
import type { PadLayoutProps } from './padLayout';
import { SidewaysLayout } from './SidewaysLayout';
import { SignaturePad } from './SignaturePad';
import { UprightLayout } from './UprightLayout';
import { useSignatureSave } from './useSignatureSave';

interface SignatureEditorProps {
  request: CommemorativeRequest;
  onSaved: () => void;
}

export function SignatureEditor({ request, onSaved }: SignatureEditorProps): ReactNode {
  const navigation = useNavigation();
  const { requestConfirmation } = useFeedback();
  const [drawingStore] = useState(createDrawingStore);
  const [isSideways, setIsSideways] = useState(false);
  const captureRef = useRef<View>(null);
  const hasStrokes = useStore(drawingStore, ({ pointCount }) => pointCount > 0);
  const canUndo = useStore(drawingStore, ({ undoStack }) => undoStack.length > 0);
  const isFull = useStore(drawingStore, isDrawingFull);
  const { saveDrawing, isSaving, failure, attemptCount } = useSignatureSave({
    requestId: request.id,
    drawingStore,
    captureRef,
    onSaved,
  });

  useEffect(
    () =>
      drawingStore.subscribe(({ strokes }, previous) => {
        // Speaking the count would cut off the notice that the pad is full.
        if (strokes === previous.strokes || isDrawingFull(drawingStore.getState())) return;
        AccessibilityInfo.announceForAccessibility(describePad(strokes.length));
      }),
    [drawingStore],
  );

  usePreventRemove(hasStrokes || isSideways, async ({ data }) => {
    if (isSaving) return;
    if (isSideways) setIsSideways(false);
    else if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  const message = failure ?? (isFull ? PAD_FULL_MESSAGE : null);
  const layoutProps: PadLayoutProps = {
    renderPad: (size) => (
      <SignaturePad
        drawingStore={drawingStore}
        size={size}
        orientation={isSideways ? 'sideways' : 'upright'}
        applicantName={getApplicantName(request.applicant)}
        isDisabled={isSaving}
      />
    ),
    // The key has a screen reader repeat the message after each refused Save.
    notice: message && <Notice key={attemptCount} {...message} />,
    canUndo: canUndo && !isSaving,
    canClear: hasStrokes && !isSaving,
    isSaving,
    onUndo: () => drawingStore.setState(undoLastAction),
    onClear: () => drawingStore.setState(clearDrawing),
    onSave: saveDrawing,
    onResize: () => setIsSideways(!isSideways),
  };

  return (
    <View style={styles.editor}>
      <CaptureView drawingStore={drawingStore} viewRef={captureRef} />
      {isSideways ? (
        <SidewaysLayout {...layoutProps} />
      ) : (
        <UprightLayout {...layoutProps} request={request} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { flex: 1 } });
