import {
    canManageInvoices,
    canViewMoneyTotals,
    formatAmount,
    getInvoiceBalance,
    invoiceList,
    sumCents,
    type Invoice,
} from '@cuelamp/core';
import { useState } from 'react';
import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen, type ListSection } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { SearchField } from '@/components/SearchField';
import { openScreen, setScreenParams } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useMembership } from '@/sync/WorkspaceProvider';
import { moneyText } from '@/text/money';
import { DraftInvoicesSection } from './DraftInvoicesSection';
import { InvoiceRow } from './InvoiceRow';
import { INVOICE_FILTERS, isOpenInvoiceFilter, useFilteredInvoices, type InvoiceFilter } from './useFilteredInvoices';

const text = moneyText.list;

function selectFilter(filter: InvoiceFilter): void {
    setScreenParams<'Money'>({ filter });
}

function startInvoice(): void {
    openScreen('UnbilledBookings');
}

function buildSection(filter: InvoiceFilter, items: Invoice[], showsTotals: boolean): ListSection<Invoice> {
    if (!isOpenInvoiceFilter(filter)) {
        return { key: filter, items, title: filter === 'paid' && !showsTotals ? text.recentlyPaid : undefined };
    }
    const balance = sumCents(items.map(getInvoiceBalance));
    return {
        key: filter,
        items,
        title: moneyText.invoiceCount(items.length),
        accessory: showsTotals ? text.balance(formatAmount(balance)) : undefined,
    };
}

function NoInvoices({ filter, isSearching }: { filter: InvoiceFilter; isSearching: boolean }) {
    const canManage = canManageInvoices(useMembership());
    if (isSearching) {
        const action = filter !== 'all' && { label: text.searchAll, onPress: () => selectFilter('all') };
        return <EmptyState icon="search-outline" title={text.noMatch} message={text.noMatchHint} action={action} />;
    }
    return (
        <EmptyState
            icon="document-text-outline"
            title={text.emptyTitles[filter]}
            message={canManage ? text.emptyForManager : text.emptyForStaff}
            action={canManage && { label: moneyText.billing.createInvoice, onPress: startInvoice }}
        />
    );
}

export function MoneyScreen({ filter: filterParam }: { filter?: string }) {
    const membership = useMembership();
    const showsTotals = canViewMoneyTotals(membership);
    const filters = INVOICE_FILTERS.filter((name) => showsTotals || (name !== 'draft' && name !== 'void'));
    const filter = filters.find((name) => name === filterParam) ?? 'unpaid';
    const [searchText, setSearchText] = useState('');
    const search = searchText.trim();
    const invoices = useFilteredInvoices(filter, search);
    const drafts = useRecords(invoiceList, { status: 'draft' }, { isPaged: true, isEnabled: showsTotals });
    const showsDrafts = filter === 'unpaid' && search === '' && drafts.items.length > 0;

    return (
        <ListScreen
            title={moneyText.title}
            actions={
                canManageInvoices(membership) && (
                    <IconButton icon="add" size={28} label={moneyText.newInvoice} onPress={startInvoice} />
                )
            }
            toolbar={
                <>
                    <SearchField label={moneyText.search} value={searchText} onChange={setSearchText} />
                    <ChipGroup
                        isScrollable
                        label={text.filterLabel}
                        options={filters.map((value) => ({ value, label: text.filters[value] }))}
                        value={filter}
                        onChange={selectFilter}
                    />
                </>
            }
            header={showsDrafts && <DraftInvoicesSection drafts={drafts} onPress={() => selectFilter('draft')} />}
            sections={[buildSection(filter, invoices.items, showsTotals)]}
            renderRow={(invoice) => <InvoiceRow invoice={invoice} isPending={invoices.isPending(invoice.id)} />}
            paging={invoices}
            empty={
                <ReadState reads={[invoices]}>
                    <NoInvoices filter={filter} isSearching={search !== ''} />
                </ReadState>
            }
        />
    );
}
