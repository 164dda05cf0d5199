import type { SampleStudio } from './team';

export async function loadSamplePatch(_studio: SampleStudio): Promise<void> {}
