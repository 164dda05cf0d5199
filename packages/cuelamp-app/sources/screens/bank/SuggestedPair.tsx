import { canEditExpenses, type MatchCandidate } from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Inline } from '@/components/Stack';
import { openScreen } from '@/navigation/navigate';
import { useMembership } from '@/sync/WorkspaceProvider';
import { reconcileText } from '@/text/reconcile';
import { ExpenseRow } from '../expenses/ExpenseRow';
import { TransactionRow } from './TransactionRow';

interface SuggestedPairProps {
    suggestion: MatchCandidate;
    onOpenTransaction(): void;
    onMatch(): void;
}

export function SuggestedPair({ suggestion, onOpenTransaction, onMatch }: SuggestedPairProps) {
    const { transaction, expense } = suggestion;
    const canMatch = canEditExpenses(useMembership());
    return (
        <>
            <TransactionRow
                transaction={transaction}
                icon="business-outline"
                iconColor="blue"
                hasChevron={false}
                onPress={onOpenTransaction}
            />
            <ExpenseRow
                expense={expense}
                hasChevron={false}
                onPress={() => openScreen('Expense', { id: expense.id })}
            />
            <Inline isSpread style={styles.footer}>
                <AppText variant="detail" color="green">
                    {reconcileText.reason(suggestion)}
                </AppText>
                {canMatch && (
                    <View style={styles.button}>
                        <Button
                            size="small"
                            label={reconcileText.match}
                            accessibilityLabel={reconcileText.matchLabel(suggestion)}
                            onPress={onMatch}
                        />
                    </View>
                )}
            </Inline>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    footer: { paddingHorizontal: theme.space.lg, paddingBottom: theme.space.md },
    button: { minWidth: 104 },
}));
