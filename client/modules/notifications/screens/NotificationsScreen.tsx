import { hasStatus } from '@/common/api/errors';
import { Button, EmptyState, IconButton, PagedList, Screen, Text, toast } from '@/common/components';
import { formatDay } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { makeStyles, useLayout } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useApiMutation } from '@/sync';
import { InboxRow } from '../components/InboxRow';
import { useInbox, useOpenItem, useUnreadCount } from '../hooks/inbox';

function MarkAllRead({ until }: { until: string }) {
  const { t } = useTranslation(notificationStrings);
  const { roomy } = useLayout();
  const marking = useApiMutation('POST /notifications/read', {
    topic: 'notifications',
    onError: (error) => hasStatus(error, 403) || toast.error(errorMessage(error)),
  });
  const action = {
    label: t('markAllRead'),
    icon: 'checkmark-done',
    onPress: () => marking.mutate({ body: { until } }),
  } as const;
  return roomy ? (
    <Button compact variant="text" busy={marking.isPending} {...action} />
  ) : (
    <IconButton color="action" {...action} />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation(notificationStrings);
  const styles = useStyles();
  const now = useMinute();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const open = useOpenItem();
  const { items = [] } = inbox;
  const [newest] = items;
  const dayAt = (index: number) => items[index] && formatDay(items[index].createdAt, now);
  return (
    <Screen
      readable
      scroll={false}
      title={t('title')}
      actions={newest && Boolean(unread) && <MarkAllRead until={newest.createdAt} />}
    >
      <PagedList
        query={inbox}
        renderItem={({ item, index }) => (
          <>
            {dayAt(index) !== dayAt(index - 1) && (
              <Text variant="overline" color="secondary" role="heading" style={styles.day}>
                {dayAt(index)}
              </Text>
            )}
            <InboxRow item={item} onPress={() => open(item)} />
          </>
        )}
        empty={<EmptyState icon="notifications-outline" title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ day: { paddingVertical: space.sm } }));
