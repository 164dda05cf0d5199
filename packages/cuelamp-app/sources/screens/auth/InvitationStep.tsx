import { invitationPreviewEndpoint, Refusal, ROLE_LABELS, workspaceJoinEndpoint, type User } from '@cuelamp/core';
import { usePublicEndpoint } from '@/auth/usePublicEndpoint';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Spinner } from '@/components/Spinner';
import { useAction } from '@/hooks/useAction';
import { replaceScreen, returnToMain } from '@/navigation/navigate';
import { useAuthState, useRuntime } from '@/runtime';
import { authText } from '@/text/auth';
import { commonText } from '@/text/common';
import { describeError } from '@/text/errors';
import { AuthLayout } from './AuthLayout';
import { InvitationForm } from './InvitationForm';
import { OpenInAppButton } from './OpenInAppButton';

const text = authText.join;

function SignedInActions({ code, invitedEmail, user }: { code: string; invitedEmail: string; user: User }) {
    const { auth } = useRuntime();
    const [signOut] = useAction(auth.signOut);
    const [joinWorkspace, isJoining] = useAction(async () => {
        const { workspaceId } = await auth.createApi().callEndpoint(workspaceJoinEndpoint, { code });
        await auth.refreshMemberships();
        await auth.selectWorkspace(workspaceId);
        returnToMain();
    });

    if (user.email === invitedEmail) return <Button label={text.submit} isBusy={isJoining} onPress={joinWorkspace} />;
    return (
        <>
            <Callout tone="amber" message={text.wrongAccount(invitedEmail, user.email)} />
            <Button label={text.switchAccount} onPress={signOut} />
        </>
    );
}

export function InvitationStep({ code }: { code: string }) {
    const user = useAuthState((state) => state.user);
    const { data: invitation, error, refetch } = usePublicEndpoint(invitationPreviewEndpoint, { code });
    const cancelButton = <Button variant="link" label={commonText.cancel} onPress={returnToMain} />;

    if (error) {
        return (
            <AuthLayout title={text.title} intro={text.failed}>
                <Callout message={describeError(error, authText.needsInternet)} />
                {error instanceof Refusal ? (
                    <Button label={text.useAnotherLink} onPress={() => replaceScreen('Join')} />
                ) : (
                    <Button label={commonText.retry} onPress={refetch} />
                )}
                {cancelButton}
            </AuthLayout>
        );
    }
    if (!invitation) {
        return (
            <AuthLayout title={text.title} intro={text.checking}>
                <Spinner />
                {cancelButton}
            </AuthLayout>
        );
    }
    return (
        <AuthLayout
            title={text.studioTitle(invitation.workspaceName)}
            intro={text.invitedAs(ROLE_LABELS[invitation.role])}
        >
            <OpenInAppButton code={code} />
            {user ? (
                <SignedInActions code={code} invitedEmail={invitation.email} user={user} />
            ) : (
                <InvitationForm code={code} invitation={invitation} />
            )}
            {cancelButton}
        </AuthLayout>
    );
}
