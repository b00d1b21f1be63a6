import type { HeldMail } from '@schooldesk/contract/mail/held';
import { heldMailStrings } from '@/i18n/en/heldMail';

/** The address comes first, since a sender can give any name. */
export const senderOf = ({ from, fromName }: HeldMail) =>
  fromName ? `${from} (${fromName})` : from || heldMailStrings.t('noSender');
