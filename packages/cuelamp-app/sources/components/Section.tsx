import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from './AppText';
import { Inline } from './Stack';

interface SectionHeadingProps {
    title: string;
    /** Shown opposite the title. */
    accessory?: string;
}

export function SectionHeading({ title, accessory }: SectionHeadingProps) {
    return (
        <Inline isSpread style={styles.heading}>
            <AppText variant="section" color="secondary" role="heading" aria-level={2}>
                {title}
            </AppText>
            {accessory ? (
                <AppText variant="detail" color="secondary" align="right">
                    {accessory}
                </AppText>
            ) : null}
        </Inline>
    );
}

interface SectionProps extends Partial<SectionHeadingProps> {
    footer?: string;
    /** Pads and spaces free-form content such as fields. Leave it off for rows. */
    isPadded?: boolean;
    children: ReactNode;
}

/** An inset card with an optional heading and footer. */
export function Section({ title, accessory, footer, isPadded, children }: SectionProps) {
    return (
        <View>
            {title ? <SectionHeading title={title} accessory={accessory} /> : null}
            <View style={styles.card}>
                <View style={isPadded ? styles.paddedContent : styles.rows}>{children}</View>
            </View>
            {footer ? (
                <AppText variant="detail" color="secondary" style={styles.footer}>
                    {footer}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { flexWrap: 'wrap', rowGap: 0, paddingHorizontal: theme.space.lg, paddingBottom: 6 },
    card: { borderRadius: theme.radius.card, backgroundColor: theme.colors.card, overflow: 'hidden' },
    // Every row draws a divider along its top edge. The negative margin clips the first one.
    rows: { marginTop: -1 },
    paddedContent: { padding: theme.space.lg, gap: theme.space.md },
    footer: { paddingHorizontal: theme.space.lg, paddingTop: 6 },
}));
