import type { Router } from '../api/router';
import type { ServerContext } from '../context';
import type { EditEffect } from '../edits/editEffect';
import type { Job } from '../jobs/job';

/** What an area needs on the server beyond the edits and lists in core's catalog, whose routes are derived. */
export interface Domain {
    registerRoutes?(router: Router, context: ServerContext): void;
    editEffects?: EditEffect[];
    jobs?: Job[];
}
