import { ROLE_LABELS, ROLES, type Role } from '@cuelamp/core';
import { View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { teamText } from '@/text/team';
import { useGrantableRoles } from './useGrantableRoles';

/** The rows of a section: the selected role, and each role that the signed-in member may give. */
export function RoleChoices({ value, onChange }: { value: Role; onChange(role: Role): void }) {
    const grantableRoles = useGrantableRoles();
    return (
        <View role="radiogroup" aria-label={teamText.role}>
            {ROLES.filter((role) => role === value || grantableRoles.includes(role)).map((role) => (
                <ChoiceRow
                    key={role}
                    title={ROLE_LABELS[role]}
                    subtitle={teamText.roleDescriptions[role]}
                    isSelected={role === value}
                    onPress={() => onChange(role)}
                />
            ))}
        </View>
    );
}
