import type { TFunction } from 'i18next';
import { create } from 'zustand';
import type { Section } from '../../constants/theme';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Gives its color to the confirm button. */
  section?: Section;
}

interface OpenConfirmation extends ConfirmationRequest {
  resolveAnswer: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: OpenConfirmation | null }>(() => ({
  confirmation: null,
}));

/** Shows the confirmation dialog and resolves to the answer. A dialog that is already open is cancelled. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useConfirmationStore.getState().confirmation?.resolveAnswer(false);
  return new Promise((resolve) => {
    const resolveAnswer = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ confirmation: null });
      resolve(isConfirmed);
    };
    useConfirmationStore.setState({ confirmation: { ...request, resolveAnswer } });
  });
}

/** Asks whether the edits of a form may be lost. */
export function confirmDiscard(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}
