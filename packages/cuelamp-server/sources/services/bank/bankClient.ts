import type { Settings } from '../../settings';

export type BankClient = object;

export function createBankClient(_settings: NonNullable<Settings['bank']>): BankClient {
    return {};
}
