import { useIsFocused } from '@react-navigation/native';
import { isAboutStaff, personNameOf, recordChangeOf } from '@schooldesk/contract/requests/answers';
import type { RecordChange } from '@schooldesk/contract/requests/definition';
import { recordChangeInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Banner, Button, Sheet, Stack, Text, toast } from '@/common/components';
import { FormError, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { dateAhead } from '../looks';
import { useChangeRecord } from '../services/api';
import { UncollectedNotice } from './Devices';

function OfferForm({ request, change }: { request: RequestDetail; change: RecordChange }) {
  const { t } = useTranslation(requestStrings);
  const form = useSchemaForm(recordChangeInput, { externalId: null, email: null });
  const changing = useChangeRecord({
    onSuccess: () => toast.success(t('record.done')),
  });
  const submit = submitWith(form, (body) => changing.mutateAsync({ params: { id: request.id }, body }));
  const name = personNameOf(request);
  // A new person's record is needed before their first day.
  const date = change !== 'create' && dateAhead(request);
  return (
    <Stack gap="sm">
      <Text variant="bodySmall">{t(`record.offer.${change}`, { ...request.formData.details, name })}</Text>
      {date ? (
        <Banner
          icon="calendar-outline"
          message={t(isAboutStaff(request) ? 'record.earlyAndSeen' : 'record.early', { date, name })}
        />
      ) : null}
      <UncollectedNotice request={request} />
      {change === 'create' && (
        <Stack gap="xxs">
          <TextControl
            optional
            control={form.control}
            name="externalId"
            label={t('record.externalId')}
            hint={t('record.externalIdHint')}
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

/**
 * The matching change to the person's record, made only when the technician says so. It opens as a sheet for whoever
 * has just fulfilled the request, and then stays on the card until it is taken up.
 */
export function RecordOffer({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { user } = useAccount();
  const onScreen = useIsFocused();
  const [offered, setOffered] = useState(request.canChangeRecord);
  const change = recordChangeOf(request);
  if (!request.canChangeRecord || !change) return null;
  const form = <OfferForm request={request} change={change} />;
  const last = request.timeline.at(-1);
  if (!offered && onScreen && last?.kind === 'fulfilled' && last.byId === user.id) {
    const postpone = () => setOffered(true);
    return (
      <Sheet title={t('record.title')} onClose={postpone}>
        {form}
        <Button variant="text" label={t('record.later')} onPress={postpone} />
      </Sheet>
    );
  }
  return (
    <Stack gap="sm" role="group" aria-label={t('record.title')} style={styles.offer}>
      <Text variant="rowTitle">{t('record.title')}</Text>
      {form}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  offer: { padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
}));
