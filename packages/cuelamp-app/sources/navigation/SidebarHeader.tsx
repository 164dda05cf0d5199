import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { ConnectionStatus } from '@/components/ConnectionStatus';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { useMembership } from '@/sync/WorkspaceProvider';
import { navigationText } from '@/text/navigation';
import { deferComponent } from './deferComponent';

const WorkspaceSheet = deferComponent('WorkspaceSheet');

/** The studio's name and connection state. It opens the workspace switcher. */
export function SidebarHeader() {
    const { name } = useMembership();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <Tappable onPress={() => setIsSheetOpen(true)} style={styles.button}>
                <BrandMark size={28} />
                <View style={styles.texts}>
                    <AppText variant="detailStrong" numberOfLines={2}>
                        {name}
                    </AppText>
                    <ConnectionStatus />
                </View>
                <Icon name="chevron-down" size={16} color="secondary" label={navigationText.switchStudio} />
            </Tappable>
            {isSheetOpen && <WorkspaceSheet onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.sm,
        margin: theme.space.md,
        padding: theme.space.sm,
        borderRadius: theme.radius.field,
        _web: { _hover: { backgroundColor: theme.colors.fill } },
    },
    texts: { flex: 1 },
}));
