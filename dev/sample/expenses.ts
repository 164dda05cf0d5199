import type { SampleStudio } from './team';

export async function loadSampleExpenses(_studio: SampleStudio): Promise<void> {}
