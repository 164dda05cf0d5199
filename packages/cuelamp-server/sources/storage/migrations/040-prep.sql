create table checklist_templates (
    like record_columns,
    kind text not null check (kind in ('arrival', 'closeout')),
    items jsonb not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    unique (workspace_id, kind)
);

create table checklists (
    like record_columns,
    session_id uuid not null,
    session_end timestamptz not null,
    kind text not null check (kind in ('arrival', 'closeout')),
    items jsonb not null,
    notes jsonb not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, session_id) references sessions,
    unique (workspace_id, session_id, kind)
);
create index checklists_by_session_end on checklists (workspace_id, session_end, id);
