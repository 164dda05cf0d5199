import { listDevicePorts, type Cable, type PatchGraph } from './patchGraph';
import { arePortsCompatible, type Port } from './port';

function listPortsFrom(graph: PatchGraph, firstPort: Port): Port[] {
    return listDevicePorts(graph, firstPort.deviceId).filter(
        ({ direction, sortOrder }) => direction === firstPort.direction && sortOrder >= firstPort.sortOrder,
    );
}

/** Returns the longest run that starts with `firstCable`: consecutive outputs to consecutive, compatible inputs. */
export function listRunCables(graph: PatchGraph, firstCable: Cable): Cable[] {
    const inputs = listPortsFrom(graph, firstCable.input);
    const cables: Cable[] = [];
    for (const [index, output] of listPortsFrom(graph, firstCable.output).entries()) {
        const input = inputs[index];
        if (!input || !arePortsCompatible(output, input)) break;
        cables.push({ output, input });
    }
    return cables;
}

/** Counts the leading cables whose labels differ only by number, so that "Direct 1–24" stops before "Mix L". */
export function getDefaultRunLength(cables: Cable[]): number {
    const seriesNames = cables.map(({ output, input }) => `${output.label}/${input.label}`.replace(/\d+/g, ''));
    const endIndex = seriesNames.findIndex((name) => name !== seriesNames[0]);
    return endIndex === -1 ? cables.length : endIndex;
}
