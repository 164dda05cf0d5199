import {
    BottomSheetBackdrop,
    BottomSheetModal,
    BottomSheetScrollView,
    BottomSheetTextInput,
    type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { InputComponentContext, type InputComponent } from '../forms/InputBox';
import { requestSheetClose, SheetContent, type SheetProps } from './SheetContent';

export { BottomSheetModalProvider as SheetHost } from '@gorhom/bottom-sheet';

const SHEET_COMPONENTS = { Input: BottomSheetTextInput as InputComponent };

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
        sheetRef.current?.present();
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleHardwareBack());
        return () => subscription.remove();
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

    function handleDismiss(): void {
        // The library also reports the dismissal that follows an unmount. By then another sheet may be open.
        if (sheetRef.current) onClose();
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
                    <View aria-modal onAccessibilityEscape={() => requestSheetClose(props)}>
                        <SheetContent {...props} />
                    </View>
                </InputComponentContext>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}
