import { Button, Icon, Inline, Text } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/ticket';

/** Takes the composer's place. A ticket can close over a draft, whose words must stay within reach. */
export function ClosedFooter({ ticketId, unsentText }: { ticketId: string; unsentText: string }) {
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
      {unsentText ? (
        <Button variant="tinted" icon="copy-outline" label={t('copyDraft')} onPress={() => copyText(unsentText)} />
      ) : null}
      <Button
        icon="return-down-forward"
        label={t('menu.followUp')}
        onPress={() => navigation.navigate('NewTicket', { followUpOf: ticketId })}
      />
    </>
  );
}

const useStyles = makeStyles(() => ({ shrinks: { flexShrink: 1 } }));
