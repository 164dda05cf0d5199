import { formatAmount, type Payment, type PaymentMethod } from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Row, type RowProps } from '@/components/Row';

const METHOD_ICONS: Record<PaymentMethod, IconName> = {
    card: 'card-outline',
    cash: 'cash-outline',
    transfer: 'swap-horizontal-outline',
    check: 'reader-outline',
    other: 'wallet-outline',
};

interface PaymentRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'isPending' | 'onPress'> {
    payment: Payment;
}

/** A row with the icon of a payment's method and its amount, which is struck through once reversed. */
export function PaymentRow({ payment, ...rowProps }: PaymentRowProps) {
    const isReversed = payment.reversedAt !== null;
    return (
        <Row
            {...rowProps}
            icon={METHOD_ICONS[payment.method]}
            iconColor={isReversed ? 'secondary' : 'blue'}
            trailing={
                <AppText
                    variant="mono"
                    maxFontSizeMultiplier={1.4}
                    align="right"
                    color={isReversed ? 'secondary' : 'green'}
                    style={styles.amount(isReversed)}
                >
                    {formatAmount(payment.amount)}
                </AppText>
            }
        />
    );
}

const styles = StyleSheet.create({
    amount: (isReversed: boolean) => ({
        flexShrink: 0,
        maxWidth: '60%',
        textDecorationLine: isReversed ? 'line-through' : 'none',
    }),
});
