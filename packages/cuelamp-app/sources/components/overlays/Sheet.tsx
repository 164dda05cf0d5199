import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetModalProvider,
    BottomSheetScrollView,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { create } from 'zustand';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { InputComponentContext } from '../forms/InputBox';
import { requestSheetClose, SheetContent, type SheetProps } from './SheetContent';
import { SheetTextInput } from './SheetTextInput';

const SHEET_COMPONENTS = { Input: SheetTextInput };

const useOpenSheetCount = create<number>(() => 0);

/** Renders sheets above `children`, which are hidden from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }) {
    const hasOpenSheet = useOpenSheetCount() > 0;
    return (
        <BottomSheetModalProvider>
            <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.host}>
                {children}
            </View>
        </BottomSheetModalProvider>
    );
}

/** A bottom sheet, or a floating dialog in a wide layout. It is open while it is mounted. */
export function Sheet(props: SheetProps) {
    const { isDirty, onClose } = props;
    const sheetRef = useRef<BottomSheetModal>(null);
    const { theme, rt: runtime } = useUnistyles();
    const { width, height } = useWindowDimensions();
    const isWide = useIsWideLayout();

    const handleHardwareBack = useEffectEvent(() => {
        void requestSheetClose(props);
        return true;
    });
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleHardwareBack());
        return () => subscription.remove();
    }, []);

    useEffect(() => {
        const sheet = sheetRef.current;
        // A sheet avoids the keyboard only for its own inputs.
        Keyboard.dismiss();
        sheet?.present();
        useOpenSheetCount.setState((count) => count + 1);
        return () => {
            // On unmount alone, the library leaves a sheet in its portal unless the opening animation has started.
            sheet?.dismiss();
            Keyboard.dismiss();
            useOpenSheetCount.setState((count) => count - 1);
        };
    }, []);

    const renderBackdrop = useCallback(
        // Snap index 0 keeps the sheet open and, unlike "none", still blocks touches.
        (backdropProps: BottomSheetBackdropProps) => (
            <BottomSheetBackdrop
                {...backdropProps}
                accessible={false}
                appearsOnIndex={0}
                disappearsOnIndex={-1}
                pressBehavior={isDirty ? 0 : 'close'}
            />
        ),
        [isDirty],
    );

    function isUnmounted(): boolean {
        return sheetRef.current === null;
    }

    function handleDismiss(): void {
        // The library also reports the dismissal that follows an unmount. By then another sheet may be open.
        if (!isUnmounted()) onClose();
    }

    return (
        <BottomSheetModal
            ref={sheetRef}
            accessible={false}
            stackBehavior="push"
            enablePanDownToClose={!isDirty}
            keyboardBlurBehavior="restore"
            topInset={runtime.insets.top + theme.space.lg}
            detached={isWide}
            bottomInset={isWide ? height / 8 : 0}
            style={isWide ? { marginHorizontal: (width - theme.size.dialogWidth) / 2 } : undefined}
            backgroundStyle={{ backgroundColor: theme.colors.page, borderRadius: theme.radius.sheet }}
            handleIndicatorStyle={{ backgroundColor: theme.colors.secondary }}
            backdropComponent={renderBackdrop}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <InputComponentContext value={SHEET_COMPONENTS}>
                    <View
                        // The content outlives this component during the closing animation, where a tap could submit twice.
                        onStartShouldSetResponderCapture={isUnmounted}
                        onAccessibilityEscape={() => requestSheetClose(props)}
                    >
                        <SheetContent {...props} />
                    </View>
                </InputComponentContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
