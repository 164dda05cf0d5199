create table bank_connections (
    like record_columns,
    status text not null,
    messages jsonb not null,
    last_sync timestamptz,
    encrypted_access_url text,
    complete_through timestamptz,
    request_times jsonb not null default '[]',
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    unique (workspace_id)
);

create table bank_accounts (
    like record_columns,
    source_id uuid not null,
    institution text not null,
    name text not null,
    mask text not null,
    balance bigint not null,
    last_sync timestamptz not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    unique (workspace_id, source_id)
);

create table bank_transactions (
    like record_columns,
    account_id uuid not null,
    account_label text not null,
    date date not null,
    amount bigint not null,
    description text not null,
    reconciled boolean not null,
    resolution text check (resolution in ('expense', 'transfer', 'ignored')),
    expense_id uuid,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, account_id) references bank_accounts,
    foreign key (workspace_id, expense_id) references expenses,
    check (reconciled = (resolution is not null)),
    check ((expense_id is not null) = (resolution is not distinct from 'expense'))
);
create unique index bank_transactions_one_per_expense on bank_transactions (workspace_id, expense_id)
    where expense_id is not null;
create index bank_transactions_by_date on bank_transactions (workspace_id, date, id);
create index bank_transactions_by_account on bank_transactions (workspace_id, account_id, date, id);
create index bank_transactions_to_reconcile on bank_transactions (workspace_id, date, id)
    where not reconciled and amount < 0;
create index bank_transactions_by_description on bank_transactions using gin (description gin_trgm_ops);

alter table expenses add foreign key (workspace_id, bank_txn_id) references bank_transactions;
create unique index expenses_one_per_bank_transaction on expenses (workspace_id, bank_txn_id)
    where bank_txn_id is not null;
create index expenses_to_reconcile on expenses (workspace_id, date, id) where bank_txn_id is null;
