import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { listTabButtons } from './tabs';

export function BottomTabs(props: BottomTabBarProps) {
    return (
        <View role="tablist" style={styles.bar}>
            {listTabButtons(props).map(({ name, title, icon, isSelected, selectTab }) => (
                <Tappable
                    key={name}
                    role="tab"
                    aria-label={title}
                    aria-selected={isSelected}
                    onPress={selectTab}
                    style={styles.tab}
                >
                    <Icon name={icon} color={isSelected ? 'text' : 'secondary'} />
                    <AppText
                        variant={isSelected ? 'captionStrong' : 'caption'}
                        color={isSelected ? 'text' : 'secondary'}
                        maxFontSizeMultiplier={1.2}
                    >
                        {title}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingBottom: runtime.insets.bottom,
        borderTopWidth: 1,
        borderColor: theme.colors.divider,
        backgroundColor: theme.colors.card,
    },
    tab: { flex: 1, alignItems: 'center', paddingTop: theme.space.sm, paddingBottom: 6 },
}));
