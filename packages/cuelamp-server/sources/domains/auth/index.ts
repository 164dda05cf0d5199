import type { Domain } from '../domain';
import { registerAccountEndpoints } from './accountEndpoints';
import { expiredCredentialsDeleteJob } from './expiredCredentialsDeleteJob';
import { registerPasswordEndpoints } from './passwordEndpoints';
import { passwordResetSendJob } from './passwordResetSendJob';
import { registerSingleSignOnEndpoints } from './singleSignOnEndpoints';
import { registerTokenEndpoints } from './tokenEndpoints';

export const authDomain: Domain = {
    jobs: [passwordResetSendJob, expiredCredentialsDeleteJob],
    registerRoutes(router, context) {
        registerPasswordEndpoints(router, context);
        registerSingleSignOnEndpoints(router, context);
        registerTokenEndpoints(router, context);
        registerAccountEndpoints(router, context);
    },
};
