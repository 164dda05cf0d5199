export interface UserRow {
    id: string;
    email: string;
    name: string;
    /** Null for a user who only signs in through single sign-on. */
    passwordHash: string | null;
}

interface AuthTokenRow {
    id: string;
    tokenHash: string;
    userId: string;
    deviceName: string;
    createdAt: string;
    lastUsedAt: string;
}

interface OneTimeCodeRow {
    codeHash: string;
    purpose: string;
    userId: string | null;
    encryptedPayload: string;
    expiresAt: string;
}

declare module '../../storage/database' {
    interface Tables {
        users: UserRow;
        authTokens: AuthTokenRow;
        oneTimeCodes: OneTimeCodeRow;
        singleSignOnIdentities: { issuer: string; subject: string; userId: string };
        signInAddresses: { userId: string; addressHash: string; lastUsedAt: string };
    }
}
