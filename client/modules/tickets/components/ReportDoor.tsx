import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { Icon, Stack, Text, Touchable } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';

/** The first thing on the dashboard of someone who works no tickets. */
export function ReportDoor() {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  if (useAllows(WORKS_TICKETS)) return null;
  return (
    <Touchable
      aria-label={t('create.report')}
      style={styles.door}
      hoverStyle={styles.hovered}
      onPress={() => navigation.navigate('NewTicket')}
    >
      <Icon name="add-circle" size={40} color="onSolid" />
      <Stack grow gap="xxs">
        <Text variant="heading" color="onSolid">
          {t('create.report')}
        </Text>
        <Text variant="bodySmall" color="onSolid">
          {t('create.reportHint')}
        </Text>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius, shadows }) => ({
  door: {
    ...shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.page,
    borderRadius: radius.card,
    backgroundColor: colors.action,
  },
  hovered: { opacity: 0.92 },
}));
