import { deleteRecord, updateRecord, type Change, type RecordPatch } from '../records/changes';
import { findRecords, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { sessionType } from '../schedule/session';
import { plannedShiftType } from '../shifts/plannedShift';
import { shiftType } from '../shifts/shift';
import { getLater } from '../time/instants';
import { canGrant, getRoleGrant } from './grants';
import { invitationType } from './invitation';
import { memberType, toActor, type Member } from './member';
import { isOwner } from './permissions';
import type { WorkspaceProfile } from './workspace';

export function isActiveOwner(member: Member): boolean {
    return member.active && isOwner(member);
}

export function* isSoleOwner(memberId: string): Reading<boolean> {
    const owners = yield* findRecords(memberType, { role: 'owner', active: true });
    return owners.length === 1 && owners[0]?.id === memberId;
}

/** Closes the open shift of a member who leaves, and takes them off future sessions and planned shifts. */
function* listDepartureChanges(memberId: string, now: string): Reading<Change[]> {
    const openShifts = yield* findRecords(shiftType, { memberId, clockOut: null });
    const futureSessions = yield* findRecords(sessionType, { engineerId: memberId, start: { gt: now } });
    const plannedShifts = yield* findRecords(plannedShiftType, { memberId, start: { gt: now } });
    return [
        ...openShifts.map((shift) => updateRecord(shiftType, shift, { clockOut: getLater(now, shift.clockIn) })),
        ...futureSessions.map((session) => updateRecord(sessionType, session, { engineerId: null })),
        ...plannedShifts.map((plannedShift) => deleteRecord(plannedShiftType, plannedShift)),
    ];
}

/** Withdraws the invitations that `inviter` could no longer send, because one may go to their own second address. */
export function* listInvitationWithdrawals(inviter: Member, profile: WorkspaceProfile): Reading<Change[]> {
    const invitations = yield* findRecords(invitationType, { invitedBy: inviter.id });
    return invitations
        .filter(({ role }) => !inviter.active || !canGrant(toActor(inviter), getRoleGrant(profile, role)))
        .map((invitation) => deleteRecord(invitationType, invitation));
}

/** Returns the update of `member` with every change that follows from it. Refuses to remove the last owner. */
export function* listMemberChanges(
    member: Member,
    patch: RecordPatch<Member>,
    profile: WorkspaceProfile,
    now: string,
): Reading<Change[]> {
    const updatedMember = { ...member, ...patch };
    if (!isActiveOwner(updatedMember) && (yield* isSoleOwner(member.id))) {
        throw new Refusal(
            'sole_owner',
            `${profile.name} needs an owner. Transfer ownership or delete the studio first.`,
        );
    }
    return [
        updateRecord(memberType, member, patch),
        ...(updatedMember.active ? [] : yield* listDepartureChanges(member.id, now)),
        ...(yield* listInvitationWithdrawals(updatedMember, profile)),
    ];
}
