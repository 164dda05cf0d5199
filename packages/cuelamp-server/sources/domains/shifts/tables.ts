import type { Shift } from '@cuelamp/core';

declare module '../../storage/database' {
    interface Tables {
        shifts: RecordRow<Shift>;
    }
}
