export const CATEGORY_KINDS = ['it', 'facilities'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

/** The counts are of a workspace's entries, retired ones included. */
export const SCHOOL_LIMITS = { name: 80, schools: 500, categories: 200 };

export const SUGGESTED_CATEGORIES = {
  it: ['Computer or tablet', 'Projector or display', 'Printing', 'Network', 'Account or password', 'Software'],
  facilities: ['Heating or cooling', 'Plumbing', 'Lights or power', 'Doors or locks', 'Furniture', 'Cleaning'],
} as const satisfies Record<CategoryKind, readonly string[]>;
