import { ROLE_LABELS } from '@cuelamp/core';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { deleteAccount } from '@/auth/accountDelete';
import { Button } from '@/components/Button';
import { Initials } from '@/components/Initials';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { Inline, Stack } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { openScreen } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { DeleteConfirmationForm } from '@/screens/account/DeleteConfirmationForm';
import { accountText } from '@/text/account';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { AuthLayout } from './AuthLayout';

const text = authText.picker;

function SignOutLink() {
    const [signOut] = useAction(useRuntime().auth.signOut);
    return <Button variant="link" label={accountText.signOut.action} onPress={signOut} />;
}

function NoWorkspaceScreen() {
    const runtime = useRuntime();
    const email = useAuthState((state) => state.user?.email ?? '');
    const [isDeleting, setIsDeleting] = useState(false);
    const [refreshMemberships, isRefreshing] = useAction(runtime.auth.refreshMemberships);

    if (isDeleting) {
        return (
            <AuthLayout title={accountText.deletion.title} intro={accountText.deletion.summary}>
                <DeleteConfirmationForm
                    submitLabel={accountText.deletion.title}
                    onSubmit={(confirmation) => deleteAccount(runtime, confirmation)}
                />
                <Button variant="link" label={commonText.cancel} onPress={() => setIsDeleting(false)} />
            </AuthLayout>
        );
    }
    return (
        <AuthLayout title={text.emptyTitle} intro={text.emptyIntro(email)}>
            <Stack gap="sm">
                <Button label={authText.haveInvitation} onPress={() => openScreen('Join')} />
                <Button variant="secondary" label={text.refresh} isBusy={isRefreshing} onPress={refreshMemberships} />
            </Stack>
            <Inline isSpread style={styles.links}>
                <SignOutLink />
                <Button variant="link" label={accountText.deletion.title} onPress={() => setIsDeleting(true)} />
            </Inline>
        </AuthLayout>
    );
}

export function WorkspacePickerScreen() {
    const { auth } = useRuntime();
    const memberships = useAuthState((state) => state.memberships);
    const [selectWorkspace] = useAction(auth.selectWorkspace);
    // No live connection keeps the stored memberships current here.
    useEffect(() => auth.refreshMembershipsInBackground(), [auth]);

    if (memberships.length === 0) return <NoWorkspaceScreen />;
    return (
        <AuthLayout title={text.title} intro={text.intro}>
            <View style={styles.outline}>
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
            </View>
            <SignOutLink />
        </AuthLayout>
    );
}

const styles = StyleSheet.create((theme) => ({
    links: { flexWrap: 'wrap' },
    outline: { borderWidth: 1, borderColor: theme.colors.divider, borderRadius: theme.radius.card },
}));
