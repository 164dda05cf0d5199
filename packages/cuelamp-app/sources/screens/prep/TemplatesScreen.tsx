import { checklistTemplateList, checklistTemplateSaveEdit, nameSchema } from '@cuelamp/core';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { requestConfirmation } from '@/components/overlays/dialogs';
import { TextEntrySheet } from '@/components/overlays/TextEntrySheet';
import { ReadState } from '@/components/ReadState';
import { ReorderButtons } from '@/components/ReorderButtons';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { setScreenParams } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { commonText } from '@/text/common';
import { prepText } from '@/text/prep';
import { ChecklistKindControl, parseKindParam } from './ChecklistKindControl';

const { templates: templateText, item: itemText } = prepText;

export function TemplatesScreen(params: { kind?: string }) {
    const kind = parseKindParam(params.kind);
    const submitEdit = useSubmitEdit();
    const templates = useRecords(checklistTemplateList, {});
    const items = templates.items.find((template) => template.kind === kind)?.items ?? [];
    const otherKind = kind === 'arrival' ? 'closeout' : 'arrival';
    const hasOtherTemplate = templates.items.some(
        (template) => template.kind === otherKind && template.items.length > 0,
    );
    /** Open for a new item when `editedItem` is absent. */
    const [sheet, setSheet] = useState<{ editedItem?: string }>();
    const editedItem = sheet?.editedItem;

    const saveItems = (newItems: string[]) => submitEdit(checklistTemplateSaveEdit, { kind, items: newItems });
    const openNewItemSheet = () => setSheet({});
    const [applyStarterList] = useAction(() => saveItems(templateText.starterItems[kind]));
    const [deleteItem] = useAction(async () => {
        const request = { title: itemText.deleteTitle, message: editedItem, confirmLabel: commonText.delete };
        if (!(await requestConfirmation({ ...request, isDestructive: true }))) return;
        await saveItems(items.filter((item) => item !== editedItem));
        setSheet(undefined);
    });

    function saveItem(text: string): Promise<void> {
        const isExistingItem = editedItem !== undefined && items.includes(editedItem);
        return saveItems(isExistingItem ? items.map((item) => (item === editedItem ? text : item)) : [...items, text]);
    }

    return (
        <Screen
            title={templateText.shortTitle}
            actions={<IconButton icon="add" size={28} label={itemText.add} onPress={openNewItemSheet} />}
            toolbar={<ChecklistKindControl value={kind} />}
        >
            <ReadState reads={[templates]}>
                {items.length > 0 ? (
                    <Section
                        title={prepText.checklistTitles[kind]}
                        accessory={templateText.itemCount(items.length)}
                        footer={templateText.footer}
                    >
                        {items.map((item, index) => (
                            <Row
                                key={item}
                                title={item}
                                onPress={() => setSheet({ editedItem: item })}
                                action={
                                    <ReorderButtons name={item} elements={items} index={index} onReorder={saveItems} />
                                }
                            />
                        ))}
                    </Section>
                ) : (
                    <>
                        <EmptyState
                            icon="list-outline"
                            title={templateText.emptyTitles[kind]}
                            message={templateText.emptyMessage}
                            action={{ label: templateText.useStarter, onPress: applyStarterList }}
                        />
                        <Section title={templateText.starterTitle}>
                            {templateText.starterItems[kind].map((item) => (
                                <Row key={item} title={item} titleColor="secondary" />
                            ))}
                        </Section>
                        <Button variant="secondary" label={templateText.writeOwn} onPress={openNewItemSheet} />
                    </>
                )}
                {items.length > 0 && !hasOtherTemplate && (
                    <Button
                        variant="secondary"
                        label={templateText.setUpKind[otherKind]}
                        onPress={() => setScreenParams<'ChecklistTemplates'>({ kind: otherKind })}
                    />
                )}
            </ReadState>
            {sheet && (
                <TextEntrySheet
                    title={editedItem ? itemText.edit : itemText.add}
                    label={itemText.label}
                    placeholder={itemText.placeholder}
                    schema={nameSchema}
                    initialText={editedItem}
                    onSubmit={saveItem}
                    onClose={() => setSheet(undefined)}
                >
                    {editedItem !== undefined && (
                        <Section>
                            <Row icon="trash-outline" title={itemText.delete} titleColor="red" onPress={deleteItem} />
                        </Section>
                    )}
                </TextEntrySheet>
            )}
        </Screen>
    );
}
