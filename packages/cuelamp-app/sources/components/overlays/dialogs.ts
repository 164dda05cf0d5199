import { commonText } from '@/text/common';
import { presentDialog, type DialogRequest } from './dialogPresenter';

export async function showAlert(title: string, message?: string): Promise<void> {
    await presentDialog({ title, message, confirmLabel: commonText.ok });
}

/** Resolves to true when the user confirms. */
export function requestConfirmation(request: DialogRequest): Promise<boolean> {
    return presentDialog({ cancelLabel: commonText.cancel, ...request });
}

export function confirmDiscard(): Promise<boolean> {
    const { title, confirm, cancel } = commonText.discard;
    return presentDialog({ title, confirmLabel: confirm, cancelLabel: cancel, isDestructive: true });
}
