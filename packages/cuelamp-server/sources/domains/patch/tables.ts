import type { Connection, Device, Port, SavedPatch } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        devices: RecordRow<Device>;
        ports: RecordRow<Port>;
        connections: RecordRow<Connection>;
        savedPatches: RecordRow<SavedPatch>;
    }
}
