import { useAction } from '@/hooks/useAction';
import { reorderText } from '@/text/reorder';
import { IconButton } from './IconButton';

interface ReorderButtonsProps<Element> {
    /** Names the element for screen readers. */
    name: string;
    elements: Element[];
    index: number;
    onReorder(elements: Element[]): Promise<void>;
}

/** Moves `elements[index]` one step up or down. */
export function ReorderButtons<Element>({ name, elements, index, onReorder }: ReorderButtonsProps<Element>) {
    const [moveElement] = useAction((targetIndex: number) => {
        const reordered = [...elements];
        const moved = reordered.splice(index, 1);
        reordered.splice(targetIndex, 0, ...moved);
        return onReorder(reordered);
    });
    return (
        <>
            <IconButton
                icon="arrow-up"
                size={20}
                color="secondary"
                label={reorderText.moveUp(name)}
                isDisabled={index === 0}
                onPress={() => moveElement(index - 1)}
            />
            <IconButton
                icon="arrow-down"
                size={20}
                color="secondary"
                label={reorderText.moveDown(name)}
                isDisabled={index === elements.length - 1}
                onPress={() => moveElement(index + 1)}
            />
        </>
    );
}
