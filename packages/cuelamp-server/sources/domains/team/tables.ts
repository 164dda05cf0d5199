import type { Invitation, Member, WorkspaceProfile } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        workspaceProfiles: RecordRow<WorkspaceProfile>;
        members: RecordRow<Member>;
        invitations: RecordRow<Invitation> & { codeHash: string | null };
    }
}
