import type { Feature } from '@/common/navigation';

/** The screens in the web app's first download. What they import counts against the start-up budget. */
export const startup: Feature = {};
