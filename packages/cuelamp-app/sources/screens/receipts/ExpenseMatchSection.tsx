import { expenseList, formatAmount, searchSchema, type Expense } from '@cuelamp/core';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '@/components/Icon';
import { ReadState } from '@/components/ReadState';
import { Row, type RowProps } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { useRecords } from '@/sync/useRecords';
import { expensesText } from '@/text/expenses';
import { receiptsText } from '@/text/receipts';
import { ExpenseRow } from '../expenses/ExpenseRow';
import type { ExpenseMatch } from './useReceiptForm';

const MAX_SEARCH_RESULT_COUNT = 6;
const labels = receiptsText.match;

export function ExpenseMatchSection({ match }: { match: ExpenseMatch }) {
    const { suggestions, selectedExpense, selectExpense } = match;
    const [searchText, setSearchText] = useState<string>();
    const isSearching = searchText !== undefined;
    const search = searchSchema.safeParse(searchText).data || undefined;
    const results = useRecords(expenseList, { search, hasReceipt: false }, { isPaged: true, isEnabled: isSearching });

    const candidates = isSearching
        ? results.items.slice(0, MAX_SEARCH_RESULT_COUNT)
        : suggestions.map(({ expense }) => expense);
    const isSelectionListed = candidates.some(({ id }) => id === selectedExpense?.id);
    const expenses = selectedExpense && !isSelectionListed ? [selectedExpense, ...candidates] : candidates;

    function buildRadioProps(expense: Expense | undefined): Partial<RowProps> {
        const isChecked = expense?.id === selectedExpense?.id;
        const suggestion = suggestions.find((candidate) => candidate.expense.id === expense?.id);
        return {
            ...(suggestion && { subtitle: labels.reason(suggestion) }),
            leading: (
                <Icon
                    name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                    color={isChecked ? 'green' : 'secondary'}
                />
            ),
            selection: { role: 'radio', isChecked },
            onPress: () => selectExpense(expense),
        };
    }

    return (
        <Section
            title={labels.title}
            footer={
                selectedExpense && labels.keepsValues(formatAmount(selectedExpense.amount), selectedExpense.category)
            }
        >
            {isSearching && (
                <View style={styles.search}>
                    <SearchField label={expensesText.search} value={searchText} onChange={setSearchText} />
                </View>
            )}
            {expenses.map((expense) => (
                <ExpenseRow key={expense.id} expense={expense} {...buildRadioProps(expense)} />
            ))}
            {isSearching && candidates.length === 0 && (
                <ReadState reads={[results]}>
                    <Row icon="search-outline" title={labels.noResults} titleColor="secondary" />
                </ReadState>
            )}
            <Row title={labels.newExpense} {...buildRadioProps(undefined)} />
            {!isSearching && (
                <Row icon="search-outline" title={labels.search} titleColor="blue" onPress={() => setSearchText('')} />
            )}
        </Section>
    );
}

const styles = StyleSheet.create((theme) => ({ search: { padding: theme.space.md } }));
