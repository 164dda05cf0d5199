import { accountDeleteEndpoint, accountEndpoint, accountRenameEndpoint } from '@cuelamp/core';
import { clearTokenCookie } from '../../api/credentials';
import type { Router } from '../../api/router';
import type { ServerContext } from '../../context';
import { deleteAccount } from './accountDelete';
import { readAccount } from './accountRead';
import { renameAccount } from './accountRename';

export function registerAccountEndpoints(router: Router, context: ServerContext): void {
    router.addUserEndpoint(accountEndpoint, (_input, { identity }) => readAccount(context.database, identity.userId));

    router.addUserEndpoint(accountRenameEndpoint, ({ name }, { identity }) =>
        renameAccount(context, identity.userId, name),
    );

    router.addUserEndpoint(accountDeleteEndpoint, async (_input, { identity, reply }) => {
        await deleteAccount(context, identity.userId);
        clearTokenCookie(reply);
        return {};
    });
}
