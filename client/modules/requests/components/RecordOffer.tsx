import { personNameOf, recordChangeOf } from '@schooldesk/contract/requests/answers';
import { recordChangeInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { Button, Stack, Text, toast } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/requests';
import { useApiMutation } from '@/sync';

/** After fulfilment: the matching change to the person's record, made only when the technician says so. */
export function RecordOffer({ request }: { request: RequestDetail }) {
  const styles = useStyles();
  const form = useSchemaForm(recordChangeInput, { externalId: null, email: null });
  const changing = useApiMutation('POST /requests/:id/record-change', {
    topic: ['requests', 'people', 'tickets'],
    onSuccess: () => toast.success(t('record.done')),
  });
  const change = recordChangeOf(request);
  if (!request.canChangeRecord || !change) return null;
  const submit = submitWith(form, (body) => changing.mutateAsync({ params: { id: request.id }, body }));
  return (
    <Stack gap="sm" role="group" aria-label={t('record.title')} style={styles.offer}>
      <Text variant="rowTitle">{t('record.title')}</Text>
      <Text variant="bodySmall">
        {t(`record.offer.${change}`, { ...request.formData.details, name: personNameOf(request) })}
      </Text>
      {change === 'create' && (
        <Stack gap="xxs">
          <TextControl
            optional
            control={form.control}
            name="externalId"
            label={t('record.externalId')}
            emptyAs={null}
            autoCapitalize="none"
          />
          <TextControl
            optional
            control={form.control}
            name="email"
            label={t('record.email')}
            emptyAs={null}
            inputMode="email"
            autoCapitalize="none"
            autoComplete="off"
          />
        </Stack>
      )}
      <FormError control={form.control} />
      <Button compact label={t(`record.action.${change}`)} busy={form.formState.isSubmitting} onPress={submit} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  offer: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
}));
