create table expenses (
    like record_columns,
    vendor text not null,
    date date not null,
    amount bigint not null check (amount > 0),
    category text not null,
    tax bigint check (tax between 0 and amount),
    note text not null default '',
    receipt_id uuid,
    bank_txn_id uuid,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade
);
create index expenses_by_date on expenses (workspace_id, date, id) include (amount, category);
create index expenses_by_category on expenses (workspace_id, category, date, id);
create index expenses_by_amount on expenses (workspace_id, amount, date);
create index expenses_by_text on expenses using gin (vendor gin_trgm_ops, category gin_trgm_ops, note gin_trgm_ops);
create unique index expenses_one_per_receipt on expenses (workspace_id, receipt_id) where receipt_id is not null;

create table receipts (
    like record_columns,
    file_key text not null unique,
    file_hash text not null,
    mime text not null check (mime in ('image/jpeg', 'image/png', 'application/pdf')),
    page_numbers jsonb not null,
    uploaded_by uuid not null,
    uploaded_at timestamptz not null,
    ai_consent boolean not null,
    extracted jsonb,
    reviewed jsonb,
    status text not null check (status in ('reading', 'review', 'matched', 'failed')),
    failure text,
    expense_id uuid,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, uploaded_by) references members,
    foreign key (workspace_id, expense_id) references expenses,
    check ((status = 'matched') = (expense_id is not null)),
    check ((status = 'failed') = (failure is not null))
);
create index receipts_by_upload_time on receipts (workspace_id, uploaded_at, id);
create index receipts_unmatched on receipts (workspace_id, uploaded_at, id) where expense_id is null;
create index receipts_by_file_hash on receipts (workspace_id, file_hash);
create unique index receipts_one_per_expense on receipts (workspace_id, expense_id) where expense_id is not null;

alter table expenses add foreign key (workspace_id, receipt_id) references receipts;

create table receipt_consents (
    user_id uuid primary key references users on delete cascade,
    reader_name text not null,
    granted_at timestamptz not null
);
