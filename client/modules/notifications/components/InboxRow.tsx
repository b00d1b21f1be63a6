import type { InboxItem } from '@schooldesk/contract/notifications/schemas';
import { Icon, IconBadge, Inline, Row, Stack, Text } from '@/common/components';
import { formatTime } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { lookOf } from '../looks';

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }) {
  const { t } = useTranslation(notificationStrings);
  const styles = useStyles();
  const { title, subject, read, createdAt } = item;
  const { icon, tone } = lookOf(item);
  return (
    <Row testID="notification" role="link" edge={read ? undefined : tone} style={read && styles.read} onPress={onPress}>
      <Inline gap="md">
        <IconBadge name={icon} tone={read ? 'grey' : tone} />
        <Stack grow gap="xxs">
          <Text variant="rowTitle" weight={read ? 'regular' : 'semibold'}>
            {title}
          </Text>
          <Text variant="bodySmall" color="secondary" numberOfLines={1}>
            {joinWithDots(formatTime(createdAt), subject)}
          </Text>
        </Stack>
        {!read && <Icon name="ellipse" size={10} color="action" label={t('unread')} />}
      </Inline>
    </Row>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  // Takes the place of the edge, so that read and unread rows line up.
  read: { paddingLeft: space.md + size.edge },
}));
