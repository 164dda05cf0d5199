create table devices (
    like record_columns,
    room_id uuid not null,
    name text not null,
    kind text not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, room_id) references rooms,
    unique (workspace_id, room_id, id)
);

create table ports (
    like record_columns,
    device_id uuid not null,
    room_id uuid not null,
    label text not null,
    direction text not null check (direction in ('input', 'output')),
    signal text not null check (signal in ('analog', 'digital', 'midi', 'other')),
    sort_order integer not null,
    paired_output_id uuid check (paired_output_id is null or direction = 'input'),
    patched_at timestamptz,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, room_id, device_id) references devices (workspace_id, room_id, id),
    foreign key (workspace_id, paired_output_id) references ports,
    unique (workspace_id, room_id, direction, id),
    constraint ports_one_pair_per_output unique (workspace_id, paired_output_id) deferrable
);
create index ports_by_device on ports (workspace_id, device_id);

create table connections (
    like record_columns,
    from_port_id uuid not null,
    to_port_id uuid not null,
    from_room_id uuid not null,
    to_room_id uuid not null,
    created_by uuid not null,
    -- These constants let the foreign keys require an output at one end and an input at the other.
    from_direction text not null generated always as ('output') stored,
    to_direction text not null generated always as ('input') stored,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, created_by) references members,
    foreign key (workspace_id, from_room_id, from_direction, from_port_id)
        references ports (workspace_id, room_id, direction, id),
    foreign key (workspace_id, to_room_id, to_direction, to_port_id)
        references ports (workspace_id, room_id, direction, id),
    constraint connections_one_source_per_input unique (workspace_id, to_port_id) deferrable
);
create index connections_by_output on connections (workspace_id, from_port_id);
create index connections_by_output_room on connections (workspace_id, from_room_id, from_port_id);
create index connections_by_input_room on connections (workspace_id, to_room_id, to_port_id);

create table saved_patches (
    like record_columns,
    room_id uuid not null,
    kind text not null check (kind in ('named', 'default', 'session')),
    name text not null,
    session_id uuid check ((session_id is not null) = (kind = 'session')),
    cables jsonb not null,
    saved_by uuid not null,
    saved_at timestamptz not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, room_id) references rooms,
    foreign key (workspace_id, session_id) references sessions,
    foreign key (workspace_id, saved_by) references members,
    constraint saved_patches_one_per_session unique (workspace_id, session_id, room_id)
);
create unique index saved_patches_one_default on saved_patches (workspace_id, room_id) where kind = 'default';
create index saved_patches_by_room on saved_patches (workspace_id, room_id, kind, saved_at, id);
create index saved_patches_by_saved_at on saved_patches (workspace_id, saved_at, id);
