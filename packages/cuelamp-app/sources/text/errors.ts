import { Refusal } from '@cuelamp/core';
import { ConnectionError, ServerError } from '@/sync/apiClient';
import { commonText } from './common';

/** Returns the message that a user sees for a failed action. An unexpected error is also logged. */
export function describeError(error: unknown, offlineMessage = commonText.needsInternet): string {
    if (error instanceof Refusal) return error.message;
    if (error instanceof ServerError) return error.userMessage ?? commonText.serverError;
    if (error instanceof ConnectionError) return offlineMessage;
    console.error(error);
    return commonText.unexpectedError;
}
