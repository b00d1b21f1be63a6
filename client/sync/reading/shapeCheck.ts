import type { QueryKey } from '@tanstack/react-query';

/** The schemas are too large for the web app's first download, so the check arrives with the screens that read. */
export const shapeCheck: { fits?: (queryKey: QueryKey, data: unknown) => boolean } = {};
