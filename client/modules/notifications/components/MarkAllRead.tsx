import { Button, IconButton } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { notificationStrings } from '@/i18n/en/notifications';
import { useMarkRead } from '../services/api';

export function MarkAllRead({ until }: { until: string }) {
  const { t } = useTranslation(notificationStrings);
  const { roomy } = useLayout();
  const marking = useMarkRead({ onError: toastFailure });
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
