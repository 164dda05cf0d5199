import { ROLE_LABELS } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { AuthLayout } from './AuthLayout';

export function WorkspacePickerScreen() {
    const { auth } = useRuntime();
    const memberships = useAuthState((state) => state.memberships);
    const [selectWorkspace] = useAction(auth.selectWorkspace);
    const [signOut] = useAction(auth.signOut);
    const { title, intro, emptyTitle, emptyIntro } = authText.picker;
    const isEmpty = memberships.length === 0;
    return (
        <AuthLayout title={isEmpty ? emptyTitle : title} intro={isEmpty ? emptyIntro : intro}>
            <Section>
                {memberships.map(({ id, name, role }) => (
                    <Row
                        key={id}
                        title={name}
                        subtitle={ROLE_LABELS[role]}
                        leading={<Initials id={id} name={name} />}
                        onPress={() => selectWorkspace(id)}
                    />
                ))}
            </Section>
            <Button variant="secondary" label={authText.account.signOut} onPress={signOut} />
        </AuthLayout>
    );
}
