import {
    PORT_SIGNAL_LABELS,
    PORT_SIGNALS,
    portLabelsSchema,
    type PortGroupsText,
    type PortSignal,
} from '@cuelamp/core';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { TextField } from '@/components/forms/TextField';
import { Section } from '@/components/Section';
import { Stack } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { patchText } from '@/text/patch';

const text = patchText.form;
const MAX_LISTED_COUNT = 3;

interface FormValues {
    groups: PortGroupsText;
}

function abbreviateList(texts: string[]): string {
    return texts.length > MAX_LISTED_COUNT ? `${texts[0]} … ${texts.at(-1)}` : texts.join(', ');
}

function previewLabels(labels: string[]): string | undefined {
    return labels.length > 0 ? text.preview(labels.length, abbreviateList(labels)) : undefined;
}

function PortGroupSection({ signal, footer }: { signal: PortSignal; footer?: string }) {
    const { control, setValue } = useFormContext<FormValues>();
    const group = useWatch({ control, name: `groups.${signal}` });
    const inputs = portLabelsSchema.safeParse(group.inputs).data ?? [];
    const outputs = portLabelsSchema.safeParse(group.outputs).data ?? [];
    const pairs = inputs.flatMap((input, index) => (outputs[index] ? text.pairExample(input, outputs[index]) : []));
    return (
        <Section
            title={text.groupTitle(PORT_SIGNAL_LABELS[signal])}
            accessory={patchText.portCount(inputs.length + outputs.length)}
            footer={footer}
        >
            <Stack style={styles.fields}>
                <TextField
                    control={control}
                    name={`groups.${signal}.inputs`}
                    label={patchText.directions.input}
                    aria-label={`${PORT_SIGNAL_LABELS[signal]} ${patchText.directions.input}`}
                    placeholder={text.noPorts}
                    hint={previewLabels(inputs)}
                    autoCorrect={false}
                />
                <TextField
                    control={control}
                    name={`groups.${signal}.outputs`}
                    label={patchText.directions.output}
                    aria-label={`${PORT_SIGNAL_LABELS[signal]} ${patchText.directions.output}`}
                    placeholder={text.noPorts}
                    hint={previewLabels(outputs)}
                    autoCorrect={false}
                />
            </Stack>
            {pairs.length > 0 && (
                <SwitchRow
                    title={text.pair}
                    subtitle={abbreviateList(pairs)}
                    isOn={group.isPaired}
                    onChange={(isPaired) => setValue(`groups.${signal}.isPaired`, isPaired, { shouldDirty: true })}
                />
            )}
        </Section>
    );
}

/** Edits the `groups` field of the surrounding `FormProvider`. A signal other than analog shows once it has ports or is asked for. */
export function PortGroupFields() {
    const groups = useWatch<FormValues, 'groups'>({ name: 'groups' });
    const [visibleSignals, setVisibleSignals] = useState(() =>
        PORT_SIGNALS.filter((signal) => signal === 'analog' || groups[signal].inputs || groups[signal].outputs),
    );
    const hiddenSignals = PORT_SIGNALS.filter((signal) => !visibleSignals.includes(signal));
    return (
        <>
            {visibleSignals.map((signal, index) => (
                <PortGroupSection key={signal} signal={signal} footer={index === 0 ? text.portsFooter : undefined} />
            ))}
            {hiddenSignals.length > 0 && (
                <View style={styles.addButtons}>
                    {hiddenSignals.map((signal) => (
                        <Button
                            key={signal}
                            variant="secondary"
                            size="small"
                            icon="add"
                            label={PORT_SIGNAL_LABELS[signal]}
                            accessibilityLabel={text.addGroup(PORT_SIGNAL_LABELS[signal])}
                            onPress={() => setVisibleSignals([...visibleSignals, signal])}
                        />
                    ))}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    fields: { padding: theme.space.lg },
    addButtons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.space.sm },
}));
