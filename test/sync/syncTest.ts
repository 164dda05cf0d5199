import { test as apiTest } from '../support/apiTest';
import { startTestDevice, type TestDevice } from '../support/testDevice';
import type { TestMember } from '../support/testStudio';

type StartDevice = (member: TestMember, options?: Parameters<typeof startTestDevice>[2]) => Promise<TestDevice>;

export const test = apiTest.extend<{ startDevice: StartDevice }>({
    async startDevice({ server }, provide) {
        const devices: TestDevice[] = [];
        await provide(async (member, options) => {
            const device = await startTestDevice(server.url, member, options);
            devices.push(device);
            return device;
        });
        await Promise.all(devices.map((device) => device.sync.close()));
    },
});
