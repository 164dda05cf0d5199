create table rooms (
    like record_columns,
    name text not null,
    sort_order integer not null,
    hourly_rate bigint check (hourly_rate >= 0),
    archived boolean not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade
);

create table clients (
    like record_columns,
    name text not null,
    -- The "C" collation matches the order in which the app sorts cached pages.
    normalized_name text collate "C" not null,
    email text,
    phone text,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade
);
create index clients_by_name on clients (workspace_id, normalized_name, id);

create table bookings (
    like record_columns,
    client_id uuid not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, client_id) references clients
);
create index bookings_by_client on bookings (workspace_id, client_id);

create table sessions (
    like record_columns,
    room_id uuid not null,
    booking_id uuid not null,
    client_id uuid not null,
    client_name text not null,
    start timestamptz not null,
    "end" timestamptz not null check ("end" > start),
    engineer_id uuid,
    status text not null check (status in ('tentative', 'confirmed', 'cancelled')),
    notes text not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, room_id) references rooms,
    foreign key (workspace_id, booking_id) references bookings,
    foreign key (workspace_id, client_id) references clients,
    foreign key (workspace_id, engineer_id) references members,
    constraint sessions_no_room_overlap exclude using gist (
        workspace_id with =, room_id with =, tstzrange(start, "end") with &&
    ) where (status <> 'cancelled') deferrable
);
create index sessions_by_start on sessions (workspace_id, start, id);
create index sessions_by_booking on sessions (workspace_id, booking_id);
create index sessions_by_client on sessions (workspace_id, client_id, start);
create index sessions_by_room on sessions (workspace_id, room_id, start);
create index sessions_by_engineer on sessions (workspace_id, engineer_id, start);
