import type { SampleStudio } from './team';

export async function loadSampleBank(_studio: SampleStudio): Promise<void> {}
