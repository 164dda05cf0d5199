import { deviceSignOutEndpoint, signedInDeviceListEndpoint, signOutEndpoint } from '@cuelamp/core';
import { clearTokenCookie } from '../../api/credentials';
import type { Router } from '../../api/router';
import type { ServerContext } from '../../context';
import { getTokenExpiryCutoff } from './accessLoad';

const MAX_LISTED_DEVICE_COUNT = 100;

async function revokeToken({ database, live }: ServerContext, userId: string, tokenId: string): Promise<void> {
    const deletedTokens = await database
        .deleteFrom('authTokens')
        .where('userId', '=', userId)
        .where('id', '=', tokenId)
        .returning('id')
        .execute();
    live.revokeTokens(deletedTokens.map(({ id }) => id));
}

export function registerTokenEndpoints(router: Router, context: ServerContext): void {
    router.addUserEndpoint(signOutEndpoint, async (_input, { identity, reply }) => {
        await revokeToken(context, identity.userId, identity.tokenId);
        clearTokenCookie(reply);
        return {};
    });

    router.addUserEndpoint(deviceSignOutEndpoint, async ({ id }, { identity }) => {
        await revokeToken(context, identity.userId, id);
        return {};
    });

    router.addUserEndpoint(signedInDeviceListEndpoint, async (_input, { identity }) => {
        const tokens = await context.database
            .selectFrom('authTokens')
            .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
            .where('userId', '=', identity.userId)
            .where('lastUsedAt', '>', getTokenExpiryCutoff(context.services.clock.getNow()))
            .orderBy('lastUsedAt', 'desc')
            .limit(MAX_LISTED_DEVICE_COUNT)
            .execute();
        return {
            items: tokens.map((token) => ({ ...token, isCurrent: token.id === identity.tokenId })),
            nextCursor: null,
        };
    });
}
