import type { StandInOptions } from './options';

export async function startReceiptReader(_options: StandInOptions) {
    return { environment: {}, stop: async () => undefined };
}
