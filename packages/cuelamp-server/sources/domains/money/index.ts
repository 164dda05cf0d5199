import type { Domain } from '../domain';

export const moneyDomain: Domain = {};
