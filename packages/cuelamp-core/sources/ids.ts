import { v5 as createNameBasedUuid } from 'uuid';

const ID_NAMESPACE = '6f1c1f0e-5b0a-4d56-9c0b-7a3e6c2d8f41';

/** Returns the same UUID for the same parts on every device and on the server. */
export function deriveId(...parts: (string | number)[]): string {
    return createNameBasedUuid(JSON.stringify(parts), ID_NAMESPACE);
}
