import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { requestSheetClose, SheetContent, type SheetProps } from './SheetContent';
import { WebModal } from './WebModal';

export { Fragment as SheetHost } from 'react';

export function Sheet(props: SheetProps) {
    const isWide = useIsWideLayout();
    return (
        <WebModal
            label={props.title}
            placement={isWide ? 'center' : 'bottom'}
            onRequestClose={() => requestSheetClose(props)}
        >
            <View style={styles.sheet(isWide)}>
                <ScrollView>
                    <SheetContent {...props} />
                </ScrollView>
            </View>
        </WebModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    sheet: (isWide: boolean) => ({
        width: '100%',
        maxWidth: isWide ? theme.size.dialogWidth : theme.size.contentWidth,
        maxHeight: '94%',
        paddingTop: theme.space.md,
        overflow: 'hidden',
        borderTopLeftRadius: theme.radius.sheet,
        borderTopRightRadius: theme.radius.sheet,
        borderBottomLeftRadius: isWide ? theme.radius.sheet : 0,
        borderBottomRightRadius: isWide ? theme.radius.sheet : 0,
        boxShadow: `0 0 0 1px ${theme.colors.divider}`,
        backgroundColor: theme.colors.page,
    }),
}));
