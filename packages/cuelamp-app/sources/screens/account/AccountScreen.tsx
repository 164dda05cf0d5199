import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useAction } from '@/hooks/useAction';
import { useAuthState, useRuntime } from '@/runtime';
import { useMembership } from '@/sync/WorkspaceProvider';
import { authText } from '@/text/auth';

export function AccountScreen() {
    const user = useAuthState((state) => state.user);
    const { memberId } = useMembership();
    const [signOut] = useAction(useRuntime().auth.signOut);
    return (
        <Screen title={authText.account.title}>
            <Section>
                {user && (
                    <Row
                        title={user.name}
                        subtitle={user.email}
                        leading={<Initials id={memberId} name={user.name} />}
                    />
                )}
            </Section>
            <Section>
                <Row title={authText.account.signOut} titleColor="red" icon="log-out-outline" onPress={signOut} />
            </Section>
        </Screen>
    );
}
