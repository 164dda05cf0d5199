import type { Client } from '@cuelamp/core';
import { Initials } from '@/components/Initials';
import { Row, type RowProps } from '@/components/Row';

/** A client whose contact details may not have been loaded. */
export type ClientSummary = Pick<Client, 'id' | 'name'> & Partial<Pick<Client, 'email' | 'phone'>>;

export function ClientRow({ client, ...rowProps }: { client: ClientSummary } & Omit<RowProps, 'title'>) {
    return (
        <Row
            {...rowProps}
            leading={<Initials id={client.id} name={client.name} />}
            title={client.name}
            subtitle={client.email ?? client.phone ?? undefined}
        />
    );
}
