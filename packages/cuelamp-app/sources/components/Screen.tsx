import { useNavigationState, useRoute } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';
import { ScreensContext } from '@/navigation/menu';
import { useScreenTitle } from '@/navigation/windowTitle';
import { ContentColumn } from './ContentColumn';
import { NoticeBanner } from './NoticeBanner';
import { CompactHeader, WideHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollContainer } from './ScrollContainer';

export interface ScreenProps extends ScreenHeaderProps {
    /** Uses the whole width of a wide layout. */
    isFullWidth?: boolean;
    /** Hides the notice banner, for the screen that lists all notices. */
    hidesNotices?: boolean;
    children: ReactNode;
}

/** The header and notices of a workspace screen, above content that scrolls by itself. */
export function ScreenFrame({ isFullWidth, hidesNotices, children, ...headerProps }: ScreenProps) {
    const isWide = useIsWideLayout();
    const route = useRoute();
    const isTabRoot = useNavigationState(({ routes }) => routes[0]?.key === route.key);
    const isInSidebar = Boolean(use(ScreensContext)[route.name]?.menu) && isWide;
    const hasBackButton = !isTabRoot && !isInSidebar;
    useScreenTitle(headerProps.title);

    return (
        <View role="main" style={styles.screen}>
            {!isWide && <CompactHeader {...headerProps} hasBackButton={hasBackButton} />}
            <ContentColumn isFullWidth={isFullWidth}>
                {isWide && <WideHeader {...headerProps} hasBackButton={hasBackButton} />}
                {!hidesNotices && <NoticeBanner />}
            </ContentColumn>
            {children}
        </View>
    );
}

/** A workspace screen whose children, usually sections, scroll in one column. */
export function Screen({ children, ...props }: ScreenProps) {
    return (
        <ScreenFrame {...props}>
            <ScrollContainer>
                <ContentColumn isFullWidth={props.isFullWidth} style={styles.content}>
                    {children}
                </ContentColumn>
            </ScrollContainer>
        </ScreenFrame>
    );
}

const styles = StyleSheet.create((theme) => ({
    screen: { flex: 1, backgroundColor: theme.colors.page },
    content: { gap: theme.space.lg, paddingTop: theme.space.lg, paddingBottom: 40 },
}));
