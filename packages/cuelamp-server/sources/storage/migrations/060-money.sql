create table invoices (
    like record_columns,
    booking_id uuid not null,
    client_id uuid not null,
    client_name text not null,
    number text not null,
    sequence bigint not null,
    lines jsonb not null,
    note text not null,
    -- A rate with at most four decimals. Amounts are computed from its decimal text, in integers.
    tax_percent double precision not null check (tax_percent between 0 and 100),
    subtotal bigint not null check (subtotal >= 0),
    tax bigint not null check (tax >= 0),
    total bigint not null,
    paid bigint not null,
    tax_paid bigint not null,
    due_date date not null,
    status text not null check (status in ('draft', 'sent', 'partial', 'paid', 'void')),
    issue_date date,
    last_payment_at timestamptz,
    last_reminder_at timestamptz,
    mails jsonb not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, booking_id) references bookings,
    foreign key (workspace_id, client_id) references clients,
    constraint invoices_unique_number unique (workspace_id, sequence),
    constraint invoices_total_is_sum check (total = subtotal + tax),
    constraint invoices_paid_within_total check (paid between 0 and total and tax_paid between 0 and tax),
    constraint invoices_status_matches_paid check (
        case status when 'paid' then paid = total when 'partial' then paid > 0 and paid < total else paid = 0 end
    )
);
create index invoices_by_status on invoices (workspace_id, status, sequence, id);
create index invoices_by_paid_time on invoices (workspace_id, last_payment_at) where status = 'paid';
create index invoices_by_booking on invoices (workspace_id, booking_id);
create index invoices_by_client on invoices (workspace_id, client_id);
create index invoices_search on invoices using gin (client_name gin_trgm_ops, number gin_trgm_ops) with (fastupdate = off);

create table payments (
    like record_columns,
    invoice_id uuid not null,
    invoice_number text not null,
    client_name text not null,
    amount bigint not null check (amount > 0),
    tax_amount bigint not null check (tax_amount between 0 and amount),
    method text not null check (method in ('cash', 'card', 'transfer', 'check', 'other')),
    date date not null,
    note text not null,
    recorded_by uuid not null,
    recorded_at timestamptz not null,
    reversed_at timestamptz,
    reversed_by uuid,
    reversal_reason text,
    is_invoice_open boolean not null,
    invoice_paid_at timestamptz,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, invoice_id) references invoices,
    foreign key (workspace_id, recorded_by) references members,
    foreign key (workspace_id, reversed_by) references members,
    constraint payments_reversal_is_complete check (num_nulls(reversed_at, reversed_by, reversal_reason) in (0, 3))
);
create index payments_by_date on payments (workspace_id, date, id) include (amount, tax_amount, reversed_at);
create index payments_by_invoice on payments (workspace_id, invoice_id);
create index payments_of_open_invoices on payments (workspace_id, date, id) where is_invoice_open;
create index payments_by_invoice_paid_time on payments (workspace_id, invoice_paid_at);
