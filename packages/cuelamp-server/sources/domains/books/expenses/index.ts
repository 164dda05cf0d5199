import type { Domain } from '../../domain';

export const expensesDomain: Domain = {};
