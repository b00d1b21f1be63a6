// Time-ordered ids keep index inserts local and break ties between records made in the same millisecond.
export { v7 as newId } from 'uuid';
