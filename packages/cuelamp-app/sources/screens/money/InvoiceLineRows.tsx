import { formatAmount, formatLineDuration, getLineAmount, type Invoice, type InvoiceLine } from '@cuelamp/core';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { moneyText } from '@/text/money';

const text = moneyText.invoice;

function formatLinePrice(line: InvoiceLine): string | undefined {
    const { quantity, unitPrice } = line;
    const duration = formatLineDuration(line);
    if (duration) return text.hoursAtRate(duration, formatAmount(unitPrice));
    return quantity === 1 ? undefined : text.quantityAtPrice(quantity, formatAmount(unitPrice));
}

export function InvoiceLineRow({ line, onPress }: { line: InvoiceLine; onPress?(): void }) {
    return (
        <Row
            title={line.description}
            subtitle={formatLinePrice(line)}
            figure={formatAmount(getLineAmount(line))}
            onPress={onPress}
        />
    );
}

export function InvoiceTotalRows({
    totals,
    taxPercent,
}: {
    totals: Pick<Invoice, 'subtotal' | 'tax' | 'total'>;
    taxPercent: number;
}) {
    return (
        <>
            {taxPercent > 0 && (
                <>
                    <Row
                        title={text.subtotal}
                        titleColor="secondary"
                        figure={formatAmount(totals.subtotal)}
                        figureColor="secondary"
                    />
                    <Row
                        title={text.tax(taxPercent)}
                        titleColor="secondary"
                        figure={formatAmount(totals.tax)}
                        figureColor="secondary"
                    />
                </>
            )}
            <Row title={text.total} trailing={<AppText variant="strong">{formatAmount(totals.total)}</AppText>} />
        </>
    );
}
