import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Stack } from '../Stack';
import type { DialogRequest } from './dialogPresenter';
import { WebModal } from './WebModal';

type OpenDialog = DialogRequest & { resolve(isConfirmed: boolean): void };

const useDialogQueue = create<{ dialogs: OpenDialog[] }>(() => ({ dialogs: [] }));

export function presentDialog(request: DialogRequest): Promise<boolean> {
    return new Promise((resolve) =>
        useDialogQueue.setState(({ dialogs }) => ({ dialogs: [...dialogs, { ...request, resolve }] })),
    );
}

function closeDialog(dialog: OpenDialog, isConfirmed: boolean): void {
    useDialogQueue.setState(({ dialogs }) => ({ dialogs: dialogs.filter((queued) => queued !== dialog) }));
    dialog.resolve(isConfirmed);
}

export function DialogHost() {
    const dialog = useDialogQueue(({ dialogs }) => dialogs[0]);
    if (!dialog) return null;
    return (
        <WebModal label={dialog.title} placement="center" onRequestClose={() => closeDialog(dialog, false)}>
            <Stack gap="xl" style={styles.dialog}>
                <ScrollView>
                    <Stack gap="sm">
                        <AppText variant="title" align="center" role="heading">
                            {dialog.title}
                        </AppText>
                        {dialog.message ? (
                            <AppText color="secondary" align="center">
                                {dialog.message}
                            </AppText>
                        ) : null}
                    </Stack>
                </ScrollView>
                <Stack gap="sm">
                    <Button
                        variant={dialog.isDestructive ? 'destructive' : 'primary'}
                        label={dialog.confirmLabel}
                        onPress={() => closeDialog(dialog, true)}
                    />
                    {dialog.cancelLabel ? (
                        <Button
                            variant="secondary"
                            label={dialog.cancelLabel}
                            onPress={() => closeDialog(dialog, false)}
                        />
                    ) : null}
                </Stack>
            </Stack>
        </WebModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    dialog: {
        width: '100%',
        maxWidth: 380,
        maxHeight: '100%',
        padding: theme.space.xxl,
        borderRadius: theme.radius.sheet,
        backgroundColor: theme.colors.card,
    },
}));
