import { createStore, type StoreApi } from 'zustand';

export interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ConfirmationContent {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface FeedbackState {
  snackbar: SnackbarContent | null;
  confirmation: (ConfirmationContent & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The number of open dialogs and sheets. */
  overlayCount: number;
}

export interface FeedbackStore {
  state: StoreApi<FeedbackState>;
  showSnackbar(content: SnackbarContent): void;
  hideSnackbar(): void;
  /** Resolves with false on Cancel, a tap outside the dialog, or Android's back button. */
  requestConfirmation(content: ConfirmationContent): Promise<boolean>;
  answerConfirmation(isConfirmed: boolean): void;
  /** Returns the function that unregisters the overlay. */
  registerOverlay(): () => void;
}

export function createFeedbackStore(): FeedbackStore {
  const state = createStore<FeedbackState>(() => ({
    snackbar: null,
    confirmation: null,
    overlayCount: 0,
  }));

  function answerConfirmation(isConfirmed: boolean): void {
    state.getState().confirmation?.resolve(isConfirmed);
    state.setState({ confirmation: null });
  }

  function requestConfirmation(content: ConfirmationContent): Promise<boolean> {
    answerConfirmation(false);
    return new Promise((resolve) => state.setState({ confirmation: { ...content, resolve } }));
  }

  function registerOverlay(): () => void {
    state.setState(({ overlayCount }) => ({ overlayCount: overlayCount + 1 }));
    return () => state.setState(({ overlayCount }) => ({ overlayCount: overlayCount - 1 }));
  }

  return {
    state,
    showSnackbar: (snackbar) => state.setState({ snackbar }),
    hideSnackbar: () => state.setState({ snackbar: null }),
    requestConfirmation,
    answerConfirmation,
    registerOverlay,
  };
}
