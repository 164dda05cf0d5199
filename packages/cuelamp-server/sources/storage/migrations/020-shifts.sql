create table shifts (
    like record_columns,
    member_id uuid not null,
    clock_in timestamptz not null,
    clock_out timestamptz check (clock_out >= clock_in),
    source text not null check (source in ('app', 'lockscreen', 'web')),
    clock_in_received_at timestamptz,
    clock_out_received_at timestamptz,
    primary key (workspace_id, id),
    foreign key (workspace_id, member_id) references members on delete cascade
);
create unique index shifts_one_open on shifts (workspace_id, member_id) where clock_out is null;
create index shifts_by_clock_in on shifts (workspace_id, clock_in, id);
create index shifts_by_member_clock_out on shifts (workspace_id, member_id, clock_out);
