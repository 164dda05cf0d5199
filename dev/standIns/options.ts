export interface StandInOptions {
    /** The loopback port to listen on. 0 picks a free one. */
    port: number;
    /** The PUBLIC_URL of the Cuelamp server. */
    publicUrl: string;
}
