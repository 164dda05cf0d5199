import type { Decision, EditContext } from '../edits/edit';
import { deriveId } from '../ids';
import { formatCount } from '../plural';
import { createRecord, deleteRecord, updateRecord, type Change } from '../records/changes';
import { Refusal } from '../refusal';
import { roomType } from '../schedule/room';
import { connectionType, listRepatchedRoomIds } from './connection';
import { formatPortName, type PatchGraph } from './patchGraph';
import { arePortsCompatible, PORT_SIGNAL_LABELS, portType, type Port } from './port';

/** Sets the source of one input. A null `output` disconnects it. */
export interface SourceAssignment {
    input: Port;
    output: Port | null;
    /** Defaults to an id derived from the edit and the input. */
    connectionId?: string;
}

function validateAssignment(graph: PatchGraph, { output, input }: SourceAssignment): void {
    if (output?.direction === 'input' || input.direction === 'output')
        throw new Refusal('invalid_direction', 'A connection runs from an output to an input.');
    if (output && !arePortsCompatible(output, input)) {
        const describePort = (port: Port) => `${formatPortName(graph, port)} (${PORT_SIGNAL_LABELS[port.signal]})`;
        throw new Refusal('incompatible_signal', `${describePort(output)} can’t feed ${describePort(input)}.`);
    }
}

function changesSource(graph: PatchGraph, { input, output }: SourceAssignment): boolean {
    return graph.connectionsByInputId.get(input.id)?.fromPortId !== output?.id;
}

function buildChanges(graph: PatchGraph, assignment: SourceAssignment, context: EditContext): Change[] {
    const { input, output, connectionId } = assignment;
    const { actor, editId, editedAt } = context;
    // The time is stored even when the source is unchanged, so that an earlier edit that arrives later still loses.
    const changes = input.patchedAt === editedAt ? [] : [updateRecord(portType, input, { patchedAt: editedAt })];
    if (!changesSource(graph, assignment)) return changes;

    const currentConnection = graph.connectionsByInputId.get(input.id);
    if (currentConnection) changes.push(deleteRecord(connectionType, currentConnection));
    if (output) {
        changes.push(
            createRecord(connectionType, {
                id: connectionId ?? deriveId(editId, input.id),
                fromPortId: output.id,
                toPortId: input.id,
                fromRoomId: output.roomId,
                toRoomId: input.roomId,
                createdBy: actor.memberId,
            }),
        );
    }
    return changes;
}

/**
 * Applies assignments with last write wins per input: an input that was patched after `editedAt` keeps its source.
 * Refuses when that leaves no source to change.
 */
export function assignSources(
    graph: PatchGraph,
    assignments: SourceAssignment[],
    summary: string,
    context: EditContext,
): Decision {
    for (const assignment of assignments) validateAssignment(graph, assignment);

    const isLatest = ({ input }: SourceAssignment) => input.patchedAt === null || input.patchedAt <= context.editedAt;
    const effectiveAssignments = assignments.filter((assignment) => changesSource(graph, assignment));
    const superseded = effectiveAssignments.filter((assignment) => !isLatest(assignment));
    if (superseded[0] && superseded.length === effectiveAssignments.length) {
        const subject = superseded.length === 1 ? formatPortName(graph, superseded[0].input) : 'these inputs';
        throw new Refusal('superseded', `Someone repatched ${subject} after you did, so their change stands.`);
    }

    const changes = assignments.filter(isLatest).flatMap((assignment) => buildChanges(graph, assignment, context));
    const decision = {
        changes,
        summary,
        historySubjects: { recordType: roomType, ids: listRepatchedRoomIds(changes) },
    };
    if (superseded.length === 0) return decision;
    const keptInputs = formatCount(superseded.length, 'input');
    return {
        ...decision,
        summary: `${summary}, except ${keptInputs} repatched later`,
        warning: `Someone repatched ${keptInputs} after you did, so their change stands there.`,
    };
}
