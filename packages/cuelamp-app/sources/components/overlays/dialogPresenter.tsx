import { Alert, type AlertButton } from 'react-native';

export interface DialogRequest {
    title: string;
    message?: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
}

export function presentDialog({
    title,
    message,
    confirmLabel,
    cancelLabel,
    isDestructive,
}: DialogRequest): Promise<boolean> {
    return new Promise((resolve) => {
        const buttons: AlertButton[] = [
            { text: confirmLabel, style: isDestructive ? 'destructive' : 'default', onPress: () => resolve(true) },
        ];
        if (cancelLabel) buttons.unshift({ text: cancelLabel, style: 'cancel', onPress: () => resolve(false) });
        Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    });
}
