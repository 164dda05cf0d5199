import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../overlays/dialogs';

/** Asks before a screen with unsaved input is left. Navigation from within the form's `onSubmit` passes. */
export function useDiscardGuard({ isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean }): void {
    const navigation = useNavigation();
    usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
        if (await confirmDiscard()) navigation.dispatch(data.action);
    });
}
