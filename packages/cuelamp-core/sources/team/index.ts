import type { Area } from '../area';
import { invitationList, invitationType } from './invitation';
import { invitationCreateEdit } from './invitationCreate';
import { invitationResendEdit } from './invitationResend';
import { invitationWithdrawEdit } from './invitationWithdraw';
import { memberList, memberType } from './member';
import { memberUpdateEdit } from './memberUpdate';
import { ownershipTransferEdit } from './ownershipTransfer';
import { rolePermissionSetEdit, rolePermissionsResetEdit } from './rolePermissions';
import { workspaceProfileType } from './workspace';
import { workspaceUpdateEdit } from './workspaceUpdate';

export * from './grants';
export * from './invitation';
export * from './invitationCreate';
export * from './invitationResend';
export * from './invitationWithdraw';
export * from './member';
export * from './memberChanges';
export * from './memberUpdate';
export * from './ownershipTransfer';
export * from './permissions';
export * from './rolePermissions';
export * from './workspace';
export * from './workspaceDelete';
export * from './workspaceUpdate';

export const teamArea: Area = {
    recordTypes: [workspaceProfileType, memberType, invitationType],
    lists: [memberList, invitationList],
    edits: [
        invitationCreateEdit,
        invitationResendEdit,
        invitationWithdrawEdit,
        memberUpdateEdit,
        ownershipTransferEdit,
        rolePermissionSetEdit,
        rolePermissionsResetEdit,
        workspaceUpdateEdit,
    ],
};
