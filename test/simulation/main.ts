// Usage: npm run simulate -- [edit count] [first seed]
import { startTestServer } from '../support/testServer';
import { runSimulation } from './simulation';

const EDITS_PER_STUDIO = 500;
const [editCount = 100_000, firstSeed = 1] = process.argv.slice(2).map(Number);

const server = await startTestServer();
for (let seed = firstSeed; seed < firstSeed + editCount / EDITS_PER_STUDIO; seed++) {
    const { violations, noticeCount } = await runSimulation(server, seed, EDITS_PER_STUDIO);
    console.log(
        [
            `Seed ${seed}: ${EDITS_PER_STUDIO} edits, ${noticeCount} notices, ${violations.length} violations`,
            ...violations,
        ].join('\n'),
    );
    if (violations.length > 0) process.exitCode = 1;
}
await server.stop();
