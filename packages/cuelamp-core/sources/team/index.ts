import type { Area } from '../area';
import { invitationList, invitationType } from './invitation';
import { invitationCreateEdit } from './invitationCreate';
import { memberList, memberType } from './member';
import { workspaceProfileType } from './workspace';

export * from './invitation';
export * from './invitationCreate';
export * from './member';
export * from './permissions';
export * from './workspace';

export const teamArea: Area = {
    recordTypes: [workspaceProfileType, memberType, invitationType],
    lists: [memberList, invitationList],
    edits: [invitationCreateEdit],
};
