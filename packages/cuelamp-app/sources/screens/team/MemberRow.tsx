import { ROLE_LABELS, type Member } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row, type RowProps } from '@/components/Row';
import { joinDetails } from '@/text/joinDetails';

interface MemberRowProps extends Pick<RowProps, 'onPress' | 'trailing'> {
    member: Member;
    /** Shown after the role. */
    detail?: string;
}

export function MemberRow({ member, detail, ...rowProps }: MemberRowProps) {
    return (
        <Row
            {...rowProps}
            leading={<Initials id={member.id} name={member.displayName} />}
            title={member.displayName}
            subtitle={joinDetails(ROLE_LABELS[member.role], detail)}
        />
    );
}
