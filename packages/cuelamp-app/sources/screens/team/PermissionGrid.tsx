import {
    getRolePermissions,
    PERMISSIONS,
    ROLE_LABELS,
    rolePermissionSetEdit,
    type Permission,
    type WorkspaceProfile,
} from '@cuelamp/core';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Tappable } from '@/components/Tappable';
import { useAction } from '@/hooks/useAction';
import { useSubmitEdit } from '@/sync/useSubmitEdit';
import { teamText } from '@/text/team';

const EDITABLE_ROLES = rolePermissionSetEdit.input.shape.role.options;
const CELL_ICON_SIZE = 22;

interface PermissionCellProps {
    role: (typeof EDITABLE_ROLES)[number];
    permission: Permission;
    isGranted: boolean;
}

function PermissionCell({ role, permission, isGranted }: PermissionCellProps) {
    const submitEdit = useSubmitEdit();
    const [togglePermission, isSaving] = useAction(() =>
        submitEdit(rolePermissionSetEdit, { role, permission, isGranted: !isGranted }),
    );
    const color = isGranted ? 'green' : 'secondary';
    return (
        <Tappable
            role="checkbox"
            aria-checked={isGranted}
            aria-label={teamText.permissionGrid.cellLabel(ROLE_LABELS[role], teamText.permissions[permission].title)}
            onPress={togglePermission}
            style={[styles.cell, isGranted && styles.grantedCell]}
        >
            <View style={styles.cellIcon}>
                {isSaving ? (
                    <Spinner />
                ) : (
                    <Icon
                        name={isGranted ? 'checkmark-circle' : 'ellipse-outline'}
                        size={CELL_ICON_SIZE}
                        color={color}
                    />
                )}
            </View>
            <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.2}>
                {ROLE_LABELS[role]}
            </AppText>
        </Tappable>
    );
}

/** One row per permission and one column per role. The cells wrap under the description where both do not fit. */
export function PermissionGrid({ profile }: { profile: WorkspaceProfile }) {
    return PERMISSIONS.map((permission) => (
        <View key={permission} style={styles.row}>
            <View style={styles.texts}>
                <AppText>{teamText.permissions[permission].title}</AppText>
                <AppText variant="detail" color="secondary">
                    {teamText.permissions[permission].description}
                </AppText>
            </View>
            <View style={styles.cells}>
                {EDITABLE_ROLES.map((role) => (
                    <PermissionCell
                        key={role}
                        role={role}
                        permission={permission}
                        isGranted={getRolePermissions(profile, role).includes(permission)}
                    />
                ))}
            </View>
        </View>
    ));
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        rowGap: theme.space.sm,
        columnGap: theme.space.lg,
        marginLeft: theme.space.lg,
        paddingRight: theme.space.lg,
        paddingVertical: theme.space.md,
        borderTopWidth: 1,
        borderColor: theme.colors.divider,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 250 },
    cells: { flexGrow: 1, flexBasis: 250, flexDirection: 'row', gap: theme.space.xs },
    cell: {
        flex: 1,
        alignItems: 'center',
        paddingVertical: 6,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.fill,
    },
    grantedCell: { backgroundColor: theme.tints.green },
    cellIcon: { height: CELL_ICON_SIZE + 2, justifyContent: 'center' },
}));
