import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// One hash at a time, so that a burst of sign-ins leaves the other cores to edits.
const limitHashing = pLimit(1);

/** Uses the library's defaults, which are OWASP's: Argon2id, 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
    return limitHashing(() => hash(password.normalize('NFKC')));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal whether the user exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    if (passwordHash) return limitHashing(() => verify(passwordHash, password.normalize('NFKC')));
    await hashPassword(password);
    return false;
}
