const { fork } = require('node:child_process');
const path = require('node:path');

/** Starts the real server with the sample studio for all component tests. It stops when Jest exits. */
module.exports = async function startSampleServer() {
    const child = fork(path.join(__dirname, 'sampleServer.ts'), { execArgv: ['--import', 'tsx'] });
    process.env.SAMPLE_SERVER = await new Promise((resolve, reject) => {
        child
            .once('message', resolve)
            .once('exit', (code) => reject(new Error(`sampleServer.ts exited with code ${code}`)));
    });
    child.unref();
    child.channel.unref();
};
