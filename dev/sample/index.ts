import type { ServerContext } from '@cuelamp/server/context';
import type { StandIns } from '../standIns';
import { loadSampleBank } from './bank';
import { loadSampleExpenses } from './expenses';
import { loadSampleMoney } from './money';
import { loadSamplePatch } from './patch';
import { loadSamplePrep } from './prep';
import { loadSampleSchedule } from './schedule';
import { loadSampleShifts } from './shifts';
import { createStudioBuilder } from './studioBuilder';
import { createSampleTeam } from './team';

/** Each loader may read what the earlier ones wrote. */
const LOADERS = [
    loadSampleSchedule,
    loadSampleShifts,
    loadSamplePrep,
    loadSamplePatch,
    loadSampleMoney,
    loadSampleExpenses,
    loadSampleBank,
];

/** Loads the sample studio, and a second, empty workspace for its owner. */
export async function loadSample(context: ServerContext, standIns: StandIns) {
    const studio = await createSampleTeam(context, standIns);
    for (const loadArea of LOADERS) await loadArea(studio);
    const emptyStudio = await createStudioBuilder(context, 'Attic Sound');
    return { ...studio, emptyStudioOwner: await emptyStudio.addMember(studio.staff.owner, 'owner') };
}

export type Sample = Awaited<ReturnType<typeof loadSample>>;
