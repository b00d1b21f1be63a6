import { Button, Icon, Inline, Text } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { StrandedDraft } from './StrandedDraft';

/** Takes the composer's place. */
export function ClosedFooter({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <>
      <Inline>
        <Icon name="lock-closed-outline" size={16} color="secondary" />
        <Text variant="bodySmall" color="secondary" style={styles.shrinks}>
          {t('closed')}
        </Text>
      </Inline>
      <StrandedDraft ticketId={ticketId} />
      <Button
        icon="return-down-forward"
        label={t('menu.followUp')}
        onPress={() => navigation.navigate('NewTicket', { followUpOf: ticketId })}
      />
    </>
  );
}

const useStyles = makeStyles(() => ({ shrinks: { flexShrink: 1 } }));
