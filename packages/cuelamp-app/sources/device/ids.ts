import { getRandomValues } from 'expo-crypto';
import { v4 as createRandomUuid } from 'uuid';

export function createId(): string {
    return createRandomUuid({ random: getRandomValues(new Uint8Array(16)) });
}
