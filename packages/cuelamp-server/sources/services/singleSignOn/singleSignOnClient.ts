import type { Settings } from '../../settings';

export type SingleSignOnClient = object;

export function createSingleSignOnClient(_settings: NonNullable<Settings['singleSignOn']>): SingleSignOnClient {
    return {};
}
