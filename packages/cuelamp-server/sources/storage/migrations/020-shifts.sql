create table shifts (
    like record_columns,
    member_id uuid not null,
    clock_in timestamptz not null,
    clock_out timestamptz check (clock_out >= clock_in),
    source text not null check (source in ('app', 'lockscreen', 'web')),
    clock_in_received_at timestamptz,
    clock_out_received_at timestamptz,
    primary key (workspace_id, id),
    foreign key (workspace_id, member_id) references members on delete cascade,
    -- An open shift has no upper bound. The predicate also keeps the planner from choosing this index for reads.
    constraint shifts_no_overlap exclude using gist (
        member_id with =, tstzrange(clock_in, clock_out) with &&, workspace_id with =
    ) where (clock_out is distinct from clock_in)
);
create unique index shifts_one_open on shifts (workspace_id, member_id) where clock_out is null;
create index shifts_by_clock_in on shifts (workspace_id, clock_in, id);
create index shifts_by_member_clock_in on shifts (workspace_id, member_id, clock_in);
create index shifts_by_member_clock_out on shifts (workspace_id, member_id, clock_out);

create table planned_shifts (
    like record_columns,
    member_id uuid not null,
    start timestamptz not null,
    "end" timestamptz not null check ("end" > start),
    primary key (workspace_id, id),
    foreign key (workspace_id, member_id) references members on delete cascade,
    constraint planned_shifts_no_overlap exclude using gist (
        member_id with =, tstzrange(start, "end") with &&, workspace_id with =
    )
);
create index planned_shifts_by_start on planned_shifts (workspace_id, start, id);

create table shift_corrections (
    like record_columns,
    member_id uuid not null,
    shift_id uuid,
    clock_in timestamptz,
    clock_out timestamptz check (clock_out > clock_in),
    reason text not null,
    requested_at timestamptz not null,
    status text not null check (status in ('pending', 'approved', 'declined')),
    reviewed_by uuid,
    reviewed_at timestamptz,
    review_reason text not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, member_id) references members,
    foreign key (workspace_id, reviewed_by) references members,
    foreign key (workspace_id, shift_id) references shifts,
    check (shift_id is not null or (clock_in is not null and clock_out is not null))
);
create unique index shift_corrections_one_pending on shift_corrections (workspace_id, shift_id) where status = 'pending';
create index shift_corrections_by_shift on shift_corrections (workspace_id, shift_id);
create index shift_corrections_by_status on shift_corrections (workspace_id, status, requested_at, id);
create index shift_corrections_by_member on shift_corrections (workspace_id, member_id, reviewed_at);
