import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Inline, Stack, Text } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { describeChange } from '../../services/detail/history';
import type { ShownDetail } from '../../services/overlay';
import { PendingWords } from '../marks';

const ICONS: Record<ShownDetail['statusChanges'][number]['field'], IconName> = {
  status: 'swap-horizontal',
  priority: 'flag-outline',
  assignee: 'person-outline',
  subject: 'create-outline',
  queue: 'file-tray-outline',
  asset: 'hardware-chip-outline',
  school: 'business-outline',
  category: 'pricetag-outline',
  location: 'location-outline',
  dueAt: 'alarm-outline',
  duplicateOf: 'copy-outline',
  requester: 'person-outline',
  person: 'id-card-outline',
  followers: 'eye-outline',
  originalStatus: 'copy-outline',
  boardTitle: 'megaphone-outline',
};

function Step({ icon, what, when, last }: { icon: IconName; what: string; when: ReactNode; last?: boolean }) {
  const styles = useStyles();
  return (
    <Inline gap="md" role="listitem" style={styles.step}>
      <View style={styles.track}>
        <View style={styles.disc}>
          <Icon name={icon} size={16} color="action" />
        </View>
        {!last && <View style={styles.rail} />}
      </View>
      <Stack gap="xxs" grow style={styles.words}>
        <Text variant="label">{what}</Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
      </Stack>
    </Inline>
  );
}

/** Every change with who made it and when, newest first. */
export function History({ ticket }: { ticket: ShownDetail }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { formerNumber, formerAssignee } = ticket;
  return (
    <View role="list" testID="history">
      {[...ticket.statusChanges].reverse().map((change) => {
        const who = change.automatic || !change.byName ? t('history.automatic') : change.byName;
        const when = change.waiting ? (
          <PendingWords id={change.id} />
        ) : (
          formatWritten({ ...change, createdAt: change.at })
        );
        return (
          <Step
            key={change.id}
            icon={ICONS[change.field]}
            what={describeChange(change)}
            when={
              <>
                {who} · {when}
              </>
            }
          />
        );
      })}
      <Step
        last
        icon="add"
        what={formerNumber ? t('history.createdElsewhere', { formerNumber }) : t('history.created')}
        when={joinWithDots(
          ticket.openedByName,
          formatWritten(ticket),
          formerAssignee && t('history.assignedThere', { formerAssignee }),
        )}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  step: { alignItems: 'stretch' },
  track: { alignItems: 'center' },
  disc: { padding: space.sm, borderRadius: radius.full, backgroundColor: colors.actionTint },
  rail: { flex: 1, width: space.xxs, backgroundColor: colors.divider },
  words: { paddingBottom: space.lg },
}));
