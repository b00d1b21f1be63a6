import { EmptyState, PagedList, Screen, Text } from '@/common/components';
import { formatDay } from '@/common/dates';
import { makeStyles } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { InboxRow } from '../components/InboxRow';
import { MarkAllRead } from '../components/MarkAllRead';
import { useOpenItem } from '../hooks/useOpenItem';
import { useTappedItem } from '../hooks/useTappedItem';
import { useInbox, useUnreadCount } from '../services/api';

export function NotificationsScreen() {
  const { t } = useTranslation(notificationStrings);
  const styles = useStyles();
  const now = useMinute();
  const inbox = useInbox();
  const unread = useUnreadCount();
  const open = useOpenItem();
  const { items = [] } = inbox;
  useTappedItem(items);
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
