import type { StandInOptions } from './options';

export async function startSingleSignOnProvider(_options: StandInOptions) {
    return { environment: {}, stop: async () => undefined };
}
