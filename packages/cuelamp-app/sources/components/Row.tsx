import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { commonText } from '@/text/common';
import { isLargeText, type ColorName } from '@/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

export interface RowProps {
    title: string;
    titleColor?: ColorName;
    /** Defaults to 3 for a row that opens something, and otherwise to no limit. */
    maxTitleLines?: number;
    subtitle?: string;
    icon?: IconName;
    iconColor?: ColorName;
    /** Replaces `icon`. */
    leading?: ReactNode;
    /** Secondary text at the end of the row. */
    value?: string;
    /** A monospaced amount or duration at the end of the row. */
    figure?: string;
    figureColor?: ColorName;
    /** Non-interactive content at the end of the row, such as a badge. */
    trailing?: ReactNode;
    /** A control at the end of the row, outside its tap target. */
    action?: ReactNode;
    /** Shows the amber cloud of a queued change. */
    isPending?: boolean;
    onPress?(): void;
    /** Defaults to true for a row that opens something. */
    hasChevron?: boolean;
    /** Makes the row a checkbox or a radio button. */
    selection?: { role: 'checkbox' | 'radio'; isChecked: boolean };
}

export function Row(props: RowProps) {
    const {
        title,
        titleColor,
        subtitle,
        icon,
        iconColor,
        leading,
        value,
        figure,
        figureColor,
        trailing,
        action,
        isPending,
        onPress,
        selection,
    } = props;
    const hasChevron = props.hasChevron ?? Boolean(onPress && !selection && !action && !titleColor);
    const content = (
        <>
            {leading ?? (icon && <Icon name={icon} color={iconColor ?? titleColor ?? 'secondary'} />)}
            <View style={styles.body(Boolean(subtitle), Boolean(action))}>
                <View style={styles.details}>
                    <View style={styles.texts}>
                        <AppText
                            color={titleColor}
                            numberOfLines={props.maxTitleLines ?? (onPress && !selection ? 3 : undefined)}
                        >
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText variant="detail" color="secondary">
                                {subtitle}
                            </AppText>
                        ) : null}
                    </View>
                    {isPending && (
                        <Icon name="cloud-upload-outline" size={18} color="amber" label={commonText.waitingToSync} />
                    )}
                    {value ? (
                        <AppText color="secondary" numberOfLines={2} style={styles.value}>
                            {value}
                        </AppText>
                    ) : null}
                    {figure ? (
                        <AppText
                            variant="mono"
                            color={figureColor}
                            align="right"
                            maxFontSizeMultiplier={1.4}
                            style={styles.figure}
                        >
                            {figure}
                        </AppText>
                    ) : null}
                    {trailing}
                </View>
                {hasChevron && <Icon name="chevron-forward-outline" size={18} color="secondary" />}
            </View>
        </>
    );
    return (
        <View style={styles.row}>
            {onPress ? (
                <Tappable
                    onPress={onPress}
                    role={selection?.role}
                    aria-checked={selection?.isChecked}
                    style={styles.main}
                >
                    {content}
                </Tappable>
            ) : (
                <View style={styles.main}>{content}</View>
            )}
            {action ? <View style={styles.action}>{action}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    // With large text the title keeps most of the width, and whatever no longer fits beside it wraps under it.
    row: {
        flexDirection: 'row',
        justifyContent: 'flex-end',
        flexWrap: isLargeText(runtime.fontScale) ? 'wrap' : 'nowrap',
    },
    main: {
        flexGrow: 1,
        flexBasis: isLargeText(runtime.fontScale) ? '70%' : 0,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.md,
        paddingLeft: theme.space.lg,
    },
    body: (hasSubtitle: boolean, hasAction: boolean) => ({
        flex: 1,
        alignSelf: 'stretch',
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.space.sm,
        minHeight: hasSubtitle ? theme.size.rowWithSubtitle : theme.size.row,
        paddingVertical: theme.space.sm,
        paddingRight: hasAction ? theme.space.sm : theme.space.lg,
        borderTopWidth: 1,
        borderColor: theme.colors.divider,
    }),
    details: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: isLargeText(runtime.fontScale) ? 'wrap' : 'nowrap',
        alignItems: 'center',
        columnGap: theme.space.sm,
        rowGap: theme.space.xs,
    },
    texts: { flexGrow: 1, flexBasis: isLargeText(runtime.fontScale) ? '80%' : 0 },
    figure: { flexShrink: 0 },
    value: {
        flexShrink: 0,
        maxWidth: isLargeText(runtime.fontScale) ? '100%' : '50%',
        textAlign: isLargeText(runtime.fontScale) ? 'left' : 'right',
    },
    action: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: theme.space.md,
        paddingVertical: isLargeText(runtime.fontScale) ? theme.space.sm : 0,
        borderTopWidth: isLargeText(runtime.fontScale) ? 0 : 1,
        borderColor: theme.colors.divider,
    },
}));
