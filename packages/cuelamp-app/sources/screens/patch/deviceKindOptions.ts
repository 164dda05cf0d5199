import { DEVICE_KINDS } from '@cuelamp/core';
import { patchText } from '@/text/patch';

export const DEVICE_KIND_OPTIONS = DEVICE_KINDS.map((kind) => ({ value: kind, label: patchText.kinds[kind] }));
