import type { ReactNode } from 'react';

export interface CredentialFormProps {
    /** The account that the password belongs to, for a form without an email field. */
    username?: string;
    onSubmit(): void;
    children: ReactNode;
}

/** Groups the fields that a password manager fills and saves. On a phone their `autoComplete` props are enough. */
export function CredentialForm({ children }: CredentialFormProps) {
    return children;
}
