import type { Domain } from '../../domain';

export const bankDomain: Domain = {};
