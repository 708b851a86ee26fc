import { getBlockers } from '@/domain/blockers';
import { getTypeNoun, STALE_REASON_LABELS } from '@/domain/labels';
import type { CommemorativeRequest } from '@/domain/request';
import type { SignatureError } from '@/domain/signatureValidation';
import { formatCount, joinPresent, normalizeText } from '@/domain/text';
import type { ConfirmationContent } from '@/store/feedbackStore';
import { describeWriteFailure } from '@/store/writeFailure';

export interface PadMessage {
  title: string;
  message: string;
  tone: 'warning' | 'error';
}

export const PAD_HINT =
  'To draw a stroke, double-tap and hold, then move your finger. Draw at least two strokes, then choose Save.';

export const LATER_EDITS_NOTE =
  'If you change your details or the wording later, you will sign again.';

const UNFINISHED_NOTE = `Other sections aren’t finished yet. ${LATER_EDITS_NOTE}`;

export const SIGNATURE_ERROR_MESSAGES: Record<SignatureError, PadMessage> = {
  empty: {
    title: 'The pad is empty',
    message: 'Sign with your finger, then save.',
    tone: 'warning',
  },
  onlyDots: {
    title: 'Dots aren’t enough',
    message: 'Write your name or your initials, then save.',
    tone: 'warning',
  },
  oneStroke: {
    title: 'Add one more stroke',
    message: 'A signature needs two. Add a dot or a line under your name, then save.',
    tone: 'warning',
  },
};

export const PAD_FULL_MESSAGE: PadMessage = {
  title: 'The pad is full',
  message: 'Save what you have, or use Undo or Clear to make room.',
  tone: 'warning',
};

export const DISCARD_CONFIRMATION: ConfirmationContent = {
  title: 'Leave without saving?',
  message: 'What you drew on the pad isn’t saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep signing',
  isDestructive: true,
};

export function describeSaveFailure(error: unknown): PadMessage {
  const message = `${describeWriteFailure(error)} Your drawing is still here.`;
  return { title: 'Signature not saved', message, tone: 'error' };
}

export function describePad(strokeCount: number): string {
  return `Signature pad, ${strokeCount === 0 ? 'empty' : formatCount(strokeCount, 'stroke')}`;
}

/** Says what is being signed, as `A bench for Margaret Reyes in Riverdale Park East.` */
function describeSubject({ type, dedication, parkChoices }: CommemorativeRequest): string | null {
  const honoreeName = normalizeText(dedication.honoreeName);
  const parkName = parkChoices.first?.parkName;
  if (!honoreeName && !parkName) return null;
  const parts = [
    `A ${getTypeNoun(type)}`,
    honoreeName && `for ${honoreeName}`,
    parkName && `in ${parkName}`,
  ];
  return `${joinPresent(parts, ' ').replace(/\.$/, '')}.`;
}

export function getIntroduction(request: CommemorativeRequest): string {
  const { signature } = request;
  const hasUnfinishedSection = getBlockers(request).some(({ section }) => section !== 'signature');
  if (signature?.staleReason) {
    const reason = `${STALE_REASON_LABELS[signature.staleReason]}.`;
    return hasUnfinishedSection ? `${reason} ${UNFINISHED_NOTE}` : reason;
  }
  if (signature) return 'Your saved signature stays until you save a new one.';
  if (hasUnfinishedSection) return `You can sign now. ${UNFINISHED_NOTE}`;
  return joinPresent([describeSubject(request), LATER_EDITS_NOTE], ' ');
}
