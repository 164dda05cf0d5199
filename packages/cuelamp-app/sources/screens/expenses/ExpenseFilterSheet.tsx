import { getMonthEndDate, getMonthStartDate } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Sheet } from '@/components/overlays/Sheet';
import { Section } from '@/components/Section';
import type { ChoiceProps } from '@/components/SegmentedControl';
import { useToday } from '@/hooks/useNow';
import { expensesText } from '@/text/expenses';
import { applyExpenseFilters, describePeriod, type ExpenseFilters } from './expenseFilters';
import { useExpenseCategories } from './useExpenseCategories';

const labels = expensesText.filter;

type Period = { label: string } & Pick<ExpenseFilters, 'from' | 'to'>;

function findPeriod(periods: Period[], { from, to }: ExpenseFilters): Period | undefined {
    return periods.find((period) => period.from === from && period.to === to);
}

/** The preset periods, and the period of `filters` when a report has set another. */
function listPeriods(today: string, filters: ExpenseFilters): Period[] {
    const year = Number(today.slice(0, 4));
    const lastMonthStart = getMonthStartDate(today, -1);
    const presets = [
        { label: labels.any },
        { label: labels.thisMonth, from: getMonthStartDate(today), to: getMonthEndDate(today) },
        { label: labels.lastMonth, from: lastMonthStart, to: getMonthEndDate(lastMonthStart) },
        { label: labels.thisYear, from: `${year}-01-01`, to: `${year}-12-31` },
        { label: labels.lastYear, from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
    ];
    if (findPeriod(presets, filters)) return presets;
    return [...presets, { label: describePeriod(filters), from: filters.from, to: filters.to }];
}

function FilterChips<Value>(props: ChoiceProps<Value>) {
    return (
        <FieldFrame label={props.label}>
            <ChipGroup {...props} />
        </FieldFrame>
    );
}

export function ExpenseFilterSheet({ filters, onClose }: { filters: ExpenseFilters; onClose(): void }) {
    const [draft, setDraft] = useState(filters);
    const periods = listPeriods(useToday(), filters);
    const categories = [...new Set([undefined, ...useExpenseCategories(), filters.category])];

    function selectPeriod(label: string): void {
        const period = periods.find((candidate) => candidate.label === label);
        setDraft({ ...draft, from: period?.from, to: period?.to });
    }

    function applyDraft(): void {
        applyExpenseFilters(draft);
        onClose();
    }

    return (
        <Sheet title={labels.title} onClose={onClose}>
            <Section isPadded>
                <FilterChips
                    label={labels.period}
                    options={periods.map(({ label }) => ({ value: label, label }))}
                    value={findPeriod(periods, draft)?.label}
                    onChange={selectPeriod}
                />
                <FilterChips
                    label={expensesText.fields.category}
                    options={categories.map((category) => ({ value: category, label: category ?? labels.any }))}
                    value={draft.category}
                    onChange={(category) => setDraft({ ...draft, category })}
                />
                <FilterChips
                    label={labels.receipt}
                    options={[
                        { value: undefined, label: labels.any },
                        { value: true, label: labels.withReceipt },
                        { value: false, label: labels.withoutReceipt },
                    ]}
                    value={draft.hasReceipt}
                    onChange={(hasReceipt) => setDraft({ ...draft, hasReceipt })}
                />
            </Section>
            <Button label={labels.apply} onPress={applyDraft} />
        </Sheet>
    );
}
