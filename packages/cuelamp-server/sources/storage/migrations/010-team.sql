create table users (
    id uuid primary key,
    email text not null unique,
    name text not null,
    password_hash text
);

create table auth_tokens (
    id uuid primary key,
    token_hash text not null unique,
    user_id uuid not null references users on delete cascade,
    device_name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz not null
);
create index auth_tokens_by_user on auth_tokens (user_id);

-- The layout that rate-limiter-flexible expects.
create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
);

create table members (
    like record_columns,
    user_id uuid references users,
    display_name text not null,
    role text not null check (role in ('owner', 'manager', 'engineer', 'assistant', 'frontdesk')),
    permissions jsonb not null,
    has_custom_permissions boolean not null,
    active boolean not null,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    unique (user_id, workspace_id)
);

create table invitations (
    like record_columns,
    email text not null,
    role text not null,
    invited_by uuid,
    expires_at timestamptz not null,
    code_hash text unique,
    primary key (workspace_id, id),
    foreign key (workspace_id) references workspaces on delete cascade,
    foreign key (workspace_id, invited_by) references members,
    unique (workspace_id, email) deferrable
);
