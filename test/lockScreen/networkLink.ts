import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback TCP proxy to the test server that a test can cut, for HTTP and WebSocket alike. */
export async function startNetworkLink(serverUrl: string) {
    const { hostname, port } = new URL(serverUrl);
    const sockets = new Set<Socket>();
    let isOnline = true;

    const proxy = createServer((socket) => {
        if (!isOnline) return void socket.destroy();
        sockets.add(socket);
        pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');

    function setOnline(value: boolean): void {
        isOnline = value;
        if (!isOnline) sockets.forEach((socket) => socket.destroy());
    }

    function close(): void {
        setOnline(false);
        proxy.close();
    }

    return { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, setOnline, close };
}
