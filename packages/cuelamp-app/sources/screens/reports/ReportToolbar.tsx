import {
    formatReportPeriod,
    getReportPeriod,
    reportUnitSchema,
    type ReportPeriod,
    type ReportUnit,
} from '@cuelamp/core';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Inline } from '@/components/Stack';
import { setScreenParams } from '@/navigation/navigate';
import { reportsText } from '@/text/reports';

const UNIT_OPTIONS = reportUnitSchema.options.map((unit) => ({ value: unit, label: reportsText.units[unit] }));

interface ReportToolbarProps {
    unit: ReportUnit;
    period: ReportPeriod;
    isCurrentPeriod: boolean;
}

export function ReportToolbar({ unit, period, isCurrentPeriod }: ReportToolbarProps) {
    const periodLabel = formatReportPeriod(period);

    function movePeriod(offset: number): void {
        setScreenParams<'Reports'>({ date: getReportPeriod(unit, period.from, offset).to });
    }

    return (
        <>
            <SegmentedControl
                label={reportsText.period}
                options={UNIT_OPTIONS}
                value={unit}
                onChange={(selectedUnit) => setScreenParams<'Reports'>({ unit: selectedUnit })}
            />
            <Inline isSpread style={styles.stepper}>
                <IconButton
                    icon="chevron-back"
                    size={20}
                    label={reportsText.previous(unit)}
                    onPress={() => movePeriod(-1)}
                />
                <AppText variant="strong" align="center" aria-live="polite">
                    {isCurrentPeriod ? reportsText.soFar(periodLabel) : periodLabel}
                </AppText>
                <IconButton
                    icon="chevron-forward"
                    size={20}
                    label={reportsText.next(unit)}
                    isDisabled={isCurrentPeriod}
                    onPress={() => movePeriod(1)}
                />
            </Inline>
        </>
    );
}

const styles = StyleSheet.create({ stepper: { marginTop: -4, marginBottom: -8 } });
