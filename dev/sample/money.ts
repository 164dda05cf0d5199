import type { SampleStudio } from './team';

export async function loadSampleMoney(_studio: SampleStudio): Promise<void> {}
