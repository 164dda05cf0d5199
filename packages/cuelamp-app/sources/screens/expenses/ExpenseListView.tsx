import { searchSchema } from '@cuelamp/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { SearchField } from '@/components/SearchField';
import { Inline } from '@/components/Stack';
import { openScreen } from '@/navigation/navigate';
import { expensesText } from '@/text/expenses';
import { applyExpenseFilters, describeFilters, type ExpenseFilters } from './expenseFilters';
import { ExpenseFilterSheet } from './ExpenseFilterSheet';
import { ExpenseRow } from './ExpenseRow';
import { useExpenseMonths } from './useExpenseMonths';

interface ExpenseListViewProps {
    filters: ExpenseFilters;
    toolbar: ReactNode;
    actions: ReactNode;
    /** Absent for a member who may not add expenses. */
    onAdd?(): void;
}

export function ExpenseListView({ filters, toolbar, actions, onAdd }: ExpenseListViewProps) {
    const [searchText, setSearchText] = useState('');
    const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
    const search = searchSchema.safeParse(searchText).data || undefined;
    const { expenses, sections } = useExpenseMonths({ ...filters, search });
    const filterSummary = describeFilters(filters);

    const searchBar = (
        <Inline gap="xs">
            <View style={styles.search}>
                <SearchField label={expensesText.search} value={searchText} onChange={setSearchText} />
            </View>
            <IconButton
                icon="options-outline"
                label={expensesText.filter.title}
                onPress={() => setIsFilterSheetOpen(true)}
            />
        </Inline>
    );
    const clearButton = (
        <IconButton
            icon="close"
            size={20}
            color="violet"
            label={expensesText.filter.clear}
            onPress={() => applyExpenseFilters({})}
        />
    );
    const emptyState =
        search || filterSummary ? (
            <EmptyState icon="search-outline" {...expensesText.noResults} />
        ) : (
            <EmptyState
                icon="wallet-outline"
                title={expensesText.empty.title}
                message={onAdd ? expensesText.empty.message : expensesText.empty.readOnlyMessage}
                action={onAdd && { label: expensesText.add, onPress: onAdd }}
            />
        );

    return (
        <ListScreen
            title={expensesText.title}
            actions={actions}
            toolbar={
                <>
                    {toolbar}
                    {searchBar}
                </>
            }
            header={
                filterSummary ? (
                    <Callout tone="violet" icon="funnel-outline" message={filterSummary} action={clearButton} />
                ) : null
            }
            sections={sections}
            paging={expenses}
            renderRow={(expense) => (
                <ExpenseRow
                    expense={expense}
                    isPending={expenses.isPending(expense.id)}
                    hasChevron={false}
                    onPress={() => openScreen('Expense', { id: expense.id })}
                />
            )}
            empty={<ReadState reads={[expenses]}>{emptyState}</ReadState>}
        >
            {isFilterSheetOpen && <ExpenseFilterSheet filters={filters} onClose={() => setIsFilterSheetOpen(false)} />}
        </ListScreen>
    );
}

const styles = StyleSheet.create({ search: { flex: 1 } });
