import pTimeout from 'p-timeout';
import { useEffect, useState, type RefObject } from 'react';
import { AccessibilityInfo, PixelRatio, type View } from 'react-native';

import type { Stroke } from '@/domain/signature';
import { finishStroke } from '@/domain/signatureDrawing';
import { getCaptureSizes, getSignatureBounds } from '@/domain/signatureImage';
import { validateSignature } from '@/domain/signatureValidation';
import { useAppStore } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';

import type { DrawingStore } from './drawingStore';
import { describeSaveFailure, SIGNATURE_ERROR_MESSAGES, type PadMessage } from './messages';

export const CAPTURE_TIMEOUT_MS = 4000;

interface SignatureSaveOptions {
  requestId: string;
  drawingStore: DrawingStore;
  captureRef: RefObject<View | null>;
  onSaved: () => void;
}

interface SignatureSave {
  saveDrawing: () => void;
  isSaving: boolean;
  /** Why the last attempt saved nothing; null once the strokes change. */
  failure: PadMessage | null;
  attemptCount: number;
}

export function useSignatureSave(options: SignatureSaveOptions): SignatureSave {
  const { requestId, drawingStore, captureRef, onSaved } = options;
  const store = useAppStore();
  const { imageCapture, haptics } = useServices();
  const [failure, setFailure] = useState<PadMessage | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(
    () =>
      drawingStore.subscribe(({ pointCount }, previous) => {
        if (failure && pointCount !== previous.pointCount) setFailure(null);
      }),
    [drawingStore, failure],
  );

  /** Resolves with null on any failure: the strokes alone are a complete signature. */
  function capturePng(strokes: Stroke[]): Promise<string | null> {
    const { pixelSize } = getCaptureSizes(getSignatureBounds(strokes), PixelRatio.get());
    const capture = imageCapture.capturePng(captureRef, pixelSize);
    return pTimeout(capture, { milliseconds: CAPTURE_TIMEOUT_MS }).catch(() => null);
  }

  async function saveDrawing(): Promise<void> {
    // The captured view does not show a stroke that is still under a finger.
    const isCaptureViewCurrent = drawingStore.getState().liveStroke === null;
    drawingStore.setState(finishStroke);
    const strokes = drawingStore.getState().strokes.map(({ points }) => points);
    const error = validateSignature(strokes);
    setAttemptCount(attemptCount + 1);
    setFailure(error && SIGNATURE_ERROR_MESSAGES[error]);
    if (error) return;

    const pngBase64 = isCaptureViewCurrent ? await capturePng(strokes) : null;
    await store.saveSignature(requestId, strokes, pngBase64);
    haptics.playConfirmation();
    AccessibilityInfo.announceForAccessibility('Signature saved');
    onSaved();
  }

  const { runAction, isRunning } = useAsyncAction(saveDrawing, (error) =>
    setFailure(describeSaveFailure(error)),
  );
  return { saveDrawing: runAction, isSaving: isRunning, failure, attemptCount };
}
