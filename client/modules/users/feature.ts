import type { Feature } from '@/common/navigation';

export const feature: Feature = {};
