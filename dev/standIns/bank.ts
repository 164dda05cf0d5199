import type { StandInOptions } from './options';

export async function startBank(_options: StandInOptions) {
    return { environment: {}, stop: async () => undefined };
}
