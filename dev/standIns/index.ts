import type { Environment } from '@cuelamp/server/settings';
import { startBank } from './bank';
import { startMailInbox } from './mailInbox';
import { startReceiptReader } from './receiptReader';
import { startSingleSignOnProvider } from './singleSignOn';

/**
 * Starts a loopback server for each outside service. `environment` holds the settings that point at them.
 * With `firstPort` their addresses are stable, which stored sign-on identities and bank connections need.
 */
export async function startStandIns(publicUrl: string, firstPort?: number) {
    const getOptions = (index: number) => ({ publicUrl, port: firstPort ? firstPort + index : 0 });
    const standIns = {
        mail: await startMailInbox(),
        singleSignOn: await startSingleSignOnProvider(getOptions(0)),
        reader: await startReceiptReader(getOptions(1)),
        bank: await startBank(getOptions(2)),
    };
    const environment: Environment = Object.assign(
        {},
        ...Object.values(standIns).map((standIn) => standIn.environment),
    );
    return {
        ...standIns,
        environment,
        stop: () => Promise.all(Object.values(standIns).map((standIn) => standIn.stop())),
    };
}

export type StandIns = Awaited<ReturnType<typeof startStandIns>>;
