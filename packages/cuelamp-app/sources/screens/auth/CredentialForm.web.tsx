import type { SyntheticEvent } from 'react';
import type { CredentialFormProps } from './CredentialForm';

const FORM_STYLE = { display: 'contents' };

/** Password managers look for a form element, its username and its submit button. */
export function CredentialForm({ username, onSubmit, children }: CredentialFormProps) {
    function handleSubmit(event: SyntheticEvent): void {
        event.preventDefault();
        onSubmit();
    }

    return (
        <form method="post" noValidate onSubmit={handleSubmit} style={FORM_STYLE}>
            {username ? <input hidden readOnly autoComplete="username" value={username} /> : null}
            {children}
            <input hidden type="submit" />
        </form>
    );
}
