import type { SampleStudio } from './team';

export async function loadSamplePrep(_studio: SampleStudio): Promise<void> {}
