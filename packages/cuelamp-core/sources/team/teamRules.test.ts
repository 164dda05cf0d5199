import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createMemoryWorkspace } from '../../../../test/support/memoryWorkspace';
import {
    canGrant,
    createRecord,
    DEFAULT_PERMISSIONS,
    deriveId,
    getRoleGrant,
    getRolePermissions,
    invitationCreateEdit,
    invitationResendEdit,
    invitationType,
    invitationWithdrawEdit,
    isActiveOwner,
    memberType,
    memberUpdateEdit,
    ownershipTransferEdit,
    PERMISSIONS,
    rolePermissionSetEdit,
    rolePermissionsResetEdit,
    ROLES,
    toActor,
    updateRecord,
    workspaceProfileType,
} from '..';

/** A workspace with one member per role. Each is named by the role that they start with. */
function createTeam() {
    const workspace = createMemoryWorkspace();
    const profile = { id: workspace.defaultContext.workspaceId, name: 'Harbor Lane', rolePermissions: {} };
    workspace.store.applyChanges([
        createRecord(workspaceProfileType, profile),
        ...ROLES.map((role) =>
            createRecord(memberType, {
                ...getRoleGrant(profile, role),
                id: deriveId(role),
                userId: deriveId('user', role),
                displayName: role,
                active: true,
            }),
        ),
    ]);
    const getMember = (name) => workspace.listRecords(memberType).find(({ id }) => id === deriveId(name));
    const applyAs = (name, edit, input) => workspace.applyEdit(edit, input, { actor: toActor(getMember(name)) });
    const updateMember = (actorName, name, update) =>
        applyAs(actorName, memberUpdateEdit, { id: deriveId(name), ...update });
    return { ...workspace, getMember, applyAs, updateMember };
}

describe('a manager', () => {
    test('changes the role of floor staff', () => {
        const team = createTeam();

        team.updateMember('manager', 'assistant', { role: 'frontdesk' });

        expect(team.getMember('assistant').permissions).toEqual(['schedule.edit', 'money.edit', 'expenses.edit']);
    });

    test.each([
        ['owner', { active: false }],
        ['owner', { displayName: 'Renamed' }],
        ['manager', { role: 'owner' }],
        ['engineer', { role: 'manager' }],
        ['engineer', { permissions: ['money.view'] }],
    ])('cannot update the %s with %o', (name, update) => {
        expect(() => createTeam().updateMember('manager', name, update)).toThrow('Only an owner');
    });

    test('cannot give a role that has a permission they lack', () => {
        const team = createTeam();
        team.updateMember('owner', 'manager', { permissions: ['patch.edit'] });

        expect(() => team.updateMember('manager', 'assistant', { role: 'frontdesk' })).toThrow(
            'a permission that you don’t have',
        );
        expect(() =>
            team.applyAs('manager', invitationCreateEdit, { email: 'a@studio.test', role: 'frontdesk' }),
        ).toThrow('a permission that you don’t have');
    });

    test('cannot reactivate a member who has a permission they lack', () => {
        const team = createTeam();
        team.updateMember('owner', 'engineer', { permissions: ['integrations.manage'], active: false });

        expect(() => team.updateMember('manager', 'engineer', { active: true })).toThrow(
            'a permission that you don’t have',
        );
    });

    test("cannot discard an owner's restriction by changing the role", () => {
        const team = createTeam();
        team.updateMember('owner', 'engineer', { permissions: [] });

        expect(() => team.updateMember('manager', 'engineer', { role: 'assistant' })).toThrow(
            'only an owner can change their role',
        );
    });

    test.each([invitationResendEdit, invitationWithdrawEdit])("cannot apply $name to an owner's invitation", (edit) => {
        const team = createTeam();
        team.applyAs('owner', invitationCreateEdit, { email: 'a@studio.test', role: 'owner' });

        expect(() => team.applyAs('manager', edit, { id: team.listRecords(invitationType)[0].id })).toThrow(
            'Only an owner',
        );
    });
});

describe('permissions', () => {
    const GRANT_REPORTS = { role: 'engineer', permission: 'reports.view', isGranted: true };

    test('taking a permission from a role withdraws the invitations with which its members would grant it', () => {
        const team = createTeam();
        team.applyAs('manager', invitationCreateEdit, { email: 'a@studio.test', role: 'frontdesk' });
        team.applyAs('manager', invitationCreateEdit, { email: 'b@studio.test', role: 'engineer' });

        team.applyAs('owner', rolePermissionSetEdit, { role: 'manager', permission: 'money.edit', isGranted: false });

        expect(team.listRecords(invitationType)).toMatchObject([{ role: 'engineer' }]);
    });

    test("a role's override skips a member with custom permissions", () => {
        const team = createTeam();
        team.updateMember('owner', 'engineer', { permissions: ['money.view'] });

        team.applyAs('owner', rolePermissionSetEdit, GRANT_REPORTS);

        expect(team.getMember('engineer').permissions).toEqual(['money.view']);
    });

    test("null returns a member to their role's current permissions", () => {
        const team = createTeam();
        team.updateMember('owner', 'engineer', { permissions: [] });
        team.applyAs('owner', rolePermissionSetEdit, GRANT_REPORTS);

        team.updateMember('owner', 'engineer', { permissions: null });

        expect(team.getMember('engineer')).toMatchObject({
            permissions: ['patch.edit', 'reports.view'],
            hasCustomPermissions: false,
        });
    });

    test('a reset restores the defaults', () => {
        const team = createTeam();
        team.applyAs('owner', rolePermissionSetEdit, GRANT_REPORTS);

        team.applyAs('owner', rolePermissionsResetEdit, {});

        expect(team.getMember('engineer').permissions).toEqual(['patch.edit']);
    });
});

test('a member who deleted their account cannot be reactivated', () => {
    const team = createTeam();
    team.store.applyChanges([updateRecord(memberType, team.getMember('engineer'), { active: false, userId: null })]);

    expect(() => team.updateMember('owner', 'engineer', { active: true })).toThrow('Invite them again');
});

describe('after any sequence of team edits', () => {
    const role = fc.constantFrom(...ROLES);
    const id = role.map((name) => deriveId(name));
    const editAndInput = fc.oneof(
        fc.tuple(
            fc.constant(memberUpdateEdit),
            fc.record(
                { id, role, active: fc.boolean(), permissions: fc.option(fc.subarray([...PERMISSIONS])) },
                { requiredKeys: ['id'] },
            ),
        ),
        fc.tuple(fc.constant(ownershipTransferEdit), fc.record({ id })),
        fc.tuple(
            fc.constant(invitationCreateEdit),
            fc.record({ role, email: fc.constantFrom('a@studio.test', 'b@studio.test') }),
        ),
    );
    const roleEditAndInput = fc.tuple(
        fc.constant(rolePermissionSetEdit),
        fc.record({ role, permission: fc.constantFrom(...PERMISSIONS), isGranted: fc.boolean() }),
    );

    function assertInvariant(edits, checkTeam) {
        fc.assert(
            fc.property(fc.array(fc.tuple(role, edits), { minLength: 30, maxLength: 30 }), (steps) => {
                const team = createTeam();
                for (const [actorName, [edit, input]] of steps) {
                    const actor = team.getMember(actorName);
                    if (actor.active) team.tryEdit(edit, input, { actor: toActor(actor) });
                }
                const [profile] = team.listRecords(workspaceProfileType);
                checkTeam({
                    profile,
                    members: team.listRecords(memberType),
                    invitations: team.listRecords(invitationType),
                });
            }),
        );
    }

    test('there is an active owner with every permission', () => {
        assertInvariant(fc.oneof(editAndInput, roleEditAndInput), ({ members }) => {
            expect(members.find(isActiveOwner)?.permissions).toEqual(DEFAULT_PERMISSIONS.owner);
        });
    });

    test('members without custom permissions have those of their role', () => {
        assertInvariant(fc.oneof(editAndInput, roleEditAndInput), ({ members, profile }) => {
            for (const member of members.filter(({ hasCustomPermissions }) => !hasCustomPermissions)) {
                expect(member.permissions).toEqual(getRolePermissions(profile, member.role));
            }
        });
    });

    test('each open invitation is one that its inviter could send now', () => {
        assertInvariant(editAndInput, ({ members, profile, invitations }) => {
            for (const invitation of invitations) {
                const inviter = members.find((member) => member.id === invitation.invitedBy);
                expect(inviter.active && canGrant(toActor(inviter), getRoleGrant(profile, invitation.role))).toBe(true);
            }
        });
    });
});
