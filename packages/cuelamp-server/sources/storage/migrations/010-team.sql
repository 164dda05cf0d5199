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

create table one_time_codes (
    code_hash text primary key,
    purpose text not null,
    user_id uuid references users on delete cascade,
    encrypted_payload text not null,
    expires_at timestamptz not null
);
create index one_time_codes_by_user on one_time_codes (user_id);

create table single_sign_on_identities (
    issuer text not null,
    subject text not null,
    user_id uuid not null references users on delete cascade,
    primary key (issuer, subject),
    unique (user_id, issuer)
);

-- The IP addresses from which a user has entered their correct password.
create table sign_in_addresses (
    user_id uuid not null references users on delete cascade,
    address_hash text not null,
    last_used_at timestamptz not null,
    primary key (user_id, address_hash)
);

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
create index invitations_by_email on invitations (email);

-- Finds the log rows that hold copies of invitations, whose emails are erased with an account.
create index edit_log_with_invitations on edit_log (workspace_id) where changes::text like '%"collection":"invitations"%';
