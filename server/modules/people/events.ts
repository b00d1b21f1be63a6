export interface LinksChanged {
  personId: string;
}

declare module '../../platform/change' {
  interface Events {
    /** After a change that can tie a staff record to another account. */
    'person.linksChanged': LinksChanged;
    'person.renamed': { personId: string };
  }
}
