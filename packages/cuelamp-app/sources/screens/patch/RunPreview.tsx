import { getDefaultRunLength, getPortDevice, listRunCables, type Cable } from '@cuelamp/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { TextField } from '@/components/forms/TextField';
import { useSubmitForm } from '@/components/forms/useSubmitForm';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { goBack } from '@/navigation/navigate';
import { patchText } from '@/text/patch';
import { describeReplacedSource } from './portDescriptions';
import { PortJack } from './PortJack';
import { usePatch } from './usePatch';
import { usePatchActions } from './usePatchActions';

const text = patchText.run;

function createCountSchema(maxCount: number) {
    const message = text.countRange(maxCount);
    return z.string().transform(Number).pipe(z.int(message).min(1, message).max(maxCount, message));
}

function RunCableRow({ cable }: { cable: Cable }) {
    const replacedSource = describeReplacedSource(usePatch(), cable);
    return (
        <Row
            leading={<PortJack port={cable.input} />}
            title={text.route(cable.output.label, cable.input.label)}
            subtitle={replacedSource && patchText.port.replaces(replacedSource)}
        />
    );
}

export function RunPreview({ firstCable, actions }: { firstCable: Cable; actions: ReactNode }) {
    const { graph } = usePatch();
    const { connectRun } = usePatchActions();
    const longestRun = listRunCables(graph, firstCable);
    const countSchema = createCountSchema(longestRun.length);
    const { control, setValue, submit, isSubmitting, formError } = useSubmitForm({
        schema: z.object({ count: countSchema }),
        defaultValues: { count: String(getDefaultRunLength(longestRun)) },
        async onSubmit(values) {
            await connectRun(longestRun.slice(0, values.count));
            goBack();
        },
    });
    const count = countSchema.safeParse(useWatch({ control, name: 'count' })).data ?? 0;
    const setCount = (nextCount: number) => setValue('count', String(nextCount), { shouldValidate: true });

    const stepper = (
        <>
            <IconButton icon="remove" label={text.fewer} isDisabled={count <= 1} onPress={() => setCount(count - 1)} />
            <IconButton
                icon="add"
                label={text.more}
                isDisabled={count >= longestRun.length}
                onPress={() => setCount(count + 1)}
            />
        </>
    );
    const section = {
        key: 'cables',
        title: text.route(getPortDevice(graph, firstCable.output).name, getPortDevice(graph, firstCable.input).name),
        items: longestRun.slice(0, count).map((cable) => ({ id: cable.input.id, cable })),
    };
    return (
        <ListScreen
            title={text.title}
            actions={actions}
            header={
                <Section isPadded>
                    <TextField
                        control={control}
                        name="count"
                        label={text.count}
                        inputMode="numeric"
                        selectTextOnFocus
                        trailing={stepper}
                    />
                    <Callout message={formError} />
                    <Button label={text.submit(count)} isBusy={isSubmitting} onPress={submit} />
                </Section>
            }
            sections={[section]}
            renderRow={({ cable }) => <RunCableRow cable={cable} />}
        />
    );
}
