import { sessionConfirmEdit, type Session } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { scheduleText } from '@/text/schedule';
import { sessionText } from '@/text/session';

/** Stays in the layout once confirmed. Otherwise the second tap of a double tap would land on an Extend button. */
export function ConfirmButton({ session }: { session: Session }) {
    const submitEdit = useSubmitEdit();
    const isTentative = session.status === 'tentative';
    const [wasTentativeOnMount] = useState(isTentative);
    const [confirmSession, isConfirming] = useAction(() => submitEdit(sessionConfirmEdit, { id: session.id }));
    if (!isTentative && !wasTentativeOnMount) return null;
    return (
        <Button
            variant={isTentative ? 'primary' : 'secondary'}
            icon={isTentative ? undefined : 'checkmark'}
            label={isTentative ? sessionText.confirm : scheduleText.status.confirmed}
            isBusy={isConfirming}
            isInert={!isTentative}
            onPress={confirmSession}
        />
    );
}
