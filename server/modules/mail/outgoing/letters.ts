import type { Change } from '../../../platform/change';
import type { MailRow } from '../schema';
import type { Content } from './content';
import { type NoticeData, writeLink, writeNotice } from './signInLetters';

/** A mail that is not news, and what it is written from. This is stored until it is sent, so it holds no secret. */
interface LetterData {
  plain: Omit<Content, 'files'>;
  signInLink: { promise: string };
  signInNotice: NoticeData;
}
type Kind = keyof LetterData;
export type Letter<Of extends Kind = Kind> = { [One in Of]: { kind: One; data: LetterData[One] } }[Of];

/** Runs in a transaction just before each try. Without content, the mail is dropped. */
type Writer<Data> = (change: Change, data: Data, mail: MailRow) => Promise<Content | undefined>;

const WRITERS: { [One in Kind]: Writer<LetterData[One]> } = {
  plain: (_change, content) => Promise.resolve(content),
  signInLink: writeLink,
  signInNotice: writeNotice,
};

export const writeLetter = <Of extends Kind>(change: Change, { kind, data }: Letter<Of>, mail: MailRow) =>
  WRITERS[kind](change, data, mail);
