import { MAIL_STATES, type MailState } from '@schooldesk/contract/mail/rules';
import type { TicketMail } from '@schooldesk/contract/tickets/schemas';
import { compact, uniq } from 'es-toolkit';
import { Icon, type IconName, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';

const LOOKS: Record<MailState, { icon: IconName; color: 'secondary' | 'danger' }> = {
  waiting: { icon: 'time-outline', color: 'secondary' },
  sent: { icon: 'mail-outline', color: 'secondary' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  bounced: { icon: 'alert-circle-outline', color: 'danger' },
};

/** What became of some mails: a line for each outcome, with the server's reason. */
export function MailOutcome({ mails = [] }: { mails?: TicketMail[] }) {
  const { t } = useTranslation(mailStrings);
  const styles = useStyles();
  return MAIL_STATES.map((state) => {
    const alike = mails.filter((mail) => mail.state === state);
    if (alike.length === 0) return null;
    const { icon, color } = LOOKS[state];
    const words = t(`outcome.${state}`, { names: uniq(alike.map(({ toName }) => toName)).join(', ') });
    return (
      <Inline key={state} gap="xs" testID="mail-outcome" style={styles.line}>
        <Icon name={icon} size={14} color={color} />
        <Text variant="caption" color={color} style={styles.words}>
          {compact([words, alike.at(-1)?.error]).join(' · ')}
        </Text>
      </Inline>
    );
  });
}

const useStyles = makeStyles(({ space }) => ({
  line: { paddingHorizontal: space.md },
  words: { flexShrink: 1 },
}));
