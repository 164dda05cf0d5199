import type { Domain } from '../domain';

export const shiftsDomain: Domain = {};
