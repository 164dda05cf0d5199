import type { EditContext } from '../edits/edit';
import { checklistType } from '../prep/checklist';
import { updateRecord, updateRecordIfLatest, type Change } from '../records/changes';
import { findRecords, getRecord, type Reading } from '../records/reads';
import { Refusal } from '../refusal';
import { memberType, type Member } from '../team/member';
import { isOwnerOrManager, requirePermissions } from '../team/permissions';
import { roomType, type Room } from './room';
import { buildSessionOverlapFilter, sessionType, type Session } from './session';
import { assertValidSessionInterval, formatRoomConflict, type Interval, type Slot } from './slot';

export const canEditSchedule = requirePermissions('schedule.edit');

export function isEligibleEngineer(member: Pick<Member, 'role' | 'active'>): boolean {
    return member.active && (member.role === 'engineer' || isOwnerOrManager(member));
}

export function* getEligibleEngineer(memberId: string): Reading<Member> {
    const member = yield* getRecord(memberType, memberId);
    if (isEligibleEngineer(member)) return member;
    throw new Refusal(
        'ineligible_engineer',
        `${member.displayName} can’t be assigned. Choose an active engineer, manager or owner.`,
        { field: 'engineerId' },
    );
}

export function* getEditableSession(id: string): Reading<Session> {
    const session = yield* getRecord(sessionType, id);
    if (session.status !== 'cancelled') return session;
    throw new Refusal('session_cancelled', 'This session was cancelled, so it can’t be changed.');
}

export function* getBookableRoom(id: string): Reading<Room> {
    const room = yield* getRecord(roomType, id);
    if (!room.archived) return room;
    throw new Refusal('room_archived', `${room.name} is archived, so it can’t be booked.`, { field: 'roomId' });
}

export function createRoomConflictRefusal(conflict: Interval, timezone: string): Refusal {
    return new Refusal('room_booked', formatRoomConflict(conflict, timezone));
}

/** Refuses an invalid interval, or one that overlaps a non-cancelled session other than `session.id` in the room. */
export function* assertSlotAvailable(session: Slot & { id: string }, timezone: string): Reading<void> {
    assertValidSessionInterval(session);
    const [conflict] = yield* findRecords(
        sessionType,
        {
            ...buildSessionOverlapFilter(session.start, session.end),
            roomId: session.roomId,
            status: { not: 'cancelled' },
            id: { not: session.id },
        },
        { orderBy: { field: 'start', direction: 'asc' }, limit: 1 },
    );
    if (conflict) throw createRoomConflictRefusal(conflict, timezone);
}

/** Returns the changes that apply `patch` to `session` and keep its checklists' `sessionEnd` in step. */
export function* moveSession(
    session: Session,
    patch: Partial<Slot> & { end: string },
    { editedAt, timezone }: EditContext,
): Reading<Change[]> {
    const { roomId = session.roomId, start = session.start, end } = patch;
    yield* assertSlotAvailable({ id: session.id, roomId, start, end }, timezone);
    yield* getBookableRoom(roomId);
    const checklists = yield* findRecords(checklistType, { sessionId: session.id, sessionEnd: { not: end } });
    return [
        updateRecordIfLatest(sessionType, session, patch, editedAt),
        ...checklists.map((checklist) => updateRecord(checklistType, checklist, { sessionEnd: end })),
    ];
}
