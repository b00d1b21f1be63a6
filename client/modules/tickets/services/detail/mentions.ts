import { foldText } from '@schooldesk/contract/text';
import { mentionOf, type Nameable, namedIn } from '@schooldesk/contract/tickets/mentions';

const UNFINISHED = /(?<=^|\s|\()@([^@\n]{0,40})$/;

/** For a note that ends in an @ and the start of a name: whom it may mean, each with the note as it would then read. */
export function completionsOf<One extends Nameable>(note: string, colleagues: readonly One[]) {
  const match = UNFINISHED.exec(note);
  if (!match) return undefined;
  const [before, typed] = [note.slice(0, match.index), foldText(match[1]!)];
  const isFinished = /\s$/.test(typed) && namedIn(match[0], colleagues).length > 0;
  const meant = colleagues.filter(({ name }) => ` ${foldText(name)}`.includes(` ${typed}`));
  if (isFinished || (meant.length === 0 && /\s/.test(typed))) return undefined;
  return meant.map((one) => ({ one, note: `${before}${mentionOf(one, colleagues)} ` }));
}
