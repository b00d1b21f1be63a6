export interface LinksChanged {
  personId: string;
}

declare module '../../platform/change' {
  interface Events {
    /** After a change that can tie a staff record to another account. */
    'person.linksChanged': LinksChanged;
    /** Also after a change of kind, which says who may read the name. */
    'person.renamed': { personId: string };
    /** After students were added, or may have other names or addresses. */
    'students.listed': undefined;
  }
}
