import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface WebModalProps {
    label: string;
    placement: 'center' | 'bottom';
    onRequestClose(): void;
    children: ReactNode;
}

/** A browser dialog. react-native-web's Modal traps focus and closes on Escape. */
export function WebModal({ label, placement, onRequestClose, children }: WebModalProps) {
    return (
        <Modal transparent visible aria-label={label} onRequestClose={onRequestClose}>
            <View style={styles.container(placement)}>
                <View
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={onRequestClose}
                    style={styles.backdrop}
                />
                {children}
            </View>
        </Modal>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: (placement: WebModalProps['placement']) => ({
        flex: 1,
        alignItems: 'center',
        justifyContent: placement === 'center' ? 'center' : 'flex-end',
        padding: placement === 'center' ? theme.space.xxl : 0,
    }),
    backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.backdrop },
}));
