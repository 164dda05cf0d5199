import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as URL-safe text, for tokens and mailed codes. */
export function generateSecret(): string {
    return randomBytes(32).toString('base64url');
}

export function hashSecret(secret: string): string {
    return hash('sha256', secret);
}
