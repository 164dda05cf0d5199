interface UserRow {
    id: string;
    email: string;
    name: string;
    /** Null for a user who only signs in through single sign-on. */
    passwordHash: string | null;
}

export interface AuthTokenRow {
    id: string;
    tokenHash: string;
    userId: string;
    deviceName: string;
    createdAt: string;
    lastUsedAt: string;
}

declare module '../../storage/database' {
    interface Tables {
        users: UserRow;
        authTokens: AuthTokenRow;
    }
}
