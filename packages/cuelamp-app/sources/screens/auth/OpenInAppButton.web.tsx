import { buildAppInvitationLink } from '@cuelamp/core';
import { Button } from '@/components/Button';
import { authText } from '@/text/auth';

export function OpenInAppButton({ code }: { code: string }) {
    const isPhoneOrTablet = window.matchMedia('(pointer: coarse)').matches;
    if (!isPhoneOrTablet) return null;
    return (
        <Button
            variant="secondary"
            icon="phone-portrait-outline"
            label={authText.join.openInApp}
            onPress={() => window.location.assign(buildAppInvitationLink(window.location.origin, code))}
        />
    );
}
