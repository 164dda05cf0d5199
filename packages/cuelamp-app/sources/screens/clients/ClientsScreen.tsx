import { clientList } from '@cuelamp/core';
import { useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { ListScreen } from '@/components/ListScreen';
import { ReadState } from '@/components/ReadState';
import { SearchField } from '@/components/SearchField';
import { openScreen } from '@/navigation/navigate';
import { useRecords } from '@/sync/useRecords';
import { clientsText } from '@/text/clients';
import { ClientRow } from './ClientRow';
import { ClientSheet } from './ClientSheet';

export function ClientsScreen() {
    const [searchText, setSearchText] = useState('');
    const [isAdding, setIsAdding] = useState(false);
    const search = searchText.trim() || undefined;
    const clients = useRecords(clientList, { search }, { isPaged: true });
    const addAction = { label: clientsText.add, onPress: () => setIsAdding(true) };

    return (
        <ListScreen
            title={clientsText.title}
            actions={<IconButton icon="add" size={28} {...addAction} />}
            toolbar={<SearchField label={clientsText.search} value={searchText} onChange={setSearchText} />}
            sections={[{ key: 'clients', items: clients.items }]}
            renderRow={(client) => (
                <ClientRow
                    client={client}
                    isPending={clients.isPending(client.id)}
                    onPress={() => openScreen('Client', { id: client.id })}
                />
            )}
            paging={clients}
            empty={
                <ReadState reads={[clients]}>
                    {search ? (
                        <EmptyState icon="search-outline" {...clientsText.noMatch} />
                    ) : (
                        <EmptyState icon="musical-notes-outline" {...clientsText.empty} action={addAction} />
                    )}
                </ReadState>
            }
        >
            {isAdding && <ClientSheet onClose={() => setIsAdding(false)} />}
        </ListScreen>
    );
}
