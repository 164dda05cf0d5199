create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- json_array_elements with an estimate of one row instead of 100, so that joins against it use indexes.
create function list_json_elements(elements json) returns setof json language plpgsql immutable rows 1
as $$ begin return query select json_array_elements(elements); end $$;

create table workspaces (
    id uuid primary key,
    revision bigint not null
);

-- The columns that every record table starts with: create table x (like record_columns, ...).
create table record_columns (
    workspace_id uuid not null,
    id uuid not null,
    revision bigint not null,
    updated_at timestamptz not null,
    field_edited_at jsonb not null
);

create table workspace_profiles (
    like record_columns,
    name text not null,
    currency text not null,
    timezone text not null,
    week_start smallint not null check (week_start between 0 and 6),
    email text,
    phone text not null,
    address text not null,
    role_permissions jsonb not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    check (id = workspace_id)
);

create table edit_log (
    id bigint generated always as identity primary key,
    workspace_id uuid not null references workspaces on delete cascade,
    member_id uuid,
    idempotency_key uuid not null,
    name text not null,
    revision bigint not null,
    summary text not null,
    warning text,
    changes json not null,
    refusal json,
    edited_at timestamptz not null,
    received_at timestamptz not null,
    constraint edit_log_idempotency_key unique (workspace_id, member_id, idempotency_key)
);

-- The edit_log rows in each record's history. The key order lets a page be read without sorting the whole history.
create table history_entries (
    workspace_id uuid not null references workspaces on delete cascade,
    collection text not null,
    record_id uuid not null,
    revision bigint not null,
    edit_log_id bigint not null,
    primary key (workspace_id, collection, record_id, revision)
);

-- Holds cross-server messages that exceed the NOTIFY payload limit.
create table socket_io_attachments (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
);
