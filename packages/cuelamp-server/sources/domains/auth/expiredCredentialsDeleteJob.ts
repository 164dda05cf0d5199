import { defineJob } from '../../jobs/job';
import { getTokenExpiryCutoff } from './accessLoad';

export const expiredCredentialsDeleteJob = defineJob({
    name: 'expired_credentials_delete',
    maxAttempts: 1,
    schedule: '17 4 * * *',
    async run(_payload, { database, services }) {
        const now = services.clock.getNow();
        const cutoff = getTokenExpiryCutoff(now);
        await database.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now).execute();
        await database.deleteFrom('authTokens').where('lastUsedAt', '<=', cutoff).execute();
        await database.deleteFrom('signInAddresses').where('lastUsedAt', '<=', cutoff).execute();
    },
});
