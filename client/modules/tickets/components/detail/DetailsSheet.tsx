import type { TicketDetail } from '@schooldesk/contract/tickets/schemas';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Inline } from '@/common/components';
import { DateControl, FormSheet, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { AssetPicker, type PickedAsset } from '@/modules/assets/components/AssetPicker';
import { CategorySelect } from '@/modules/schools/components/CategorySelect';
import { SchoolControl } from '@/modules/schools/components/SchoolControl';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useTicketActions } from '../../hooks/useTicketActions';
import { detailEdits, detailsForm, detailsOf } from '../../services/detail/details';
import { peopleEdits, peopleOf } from '../../services/detail/people';
import { PeopleFields } from './PeopleFields';

export function DetailsSheet({ ticket, onClose }: { ticket: TicketDetail; onClose: () => void }) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const { edit } = useTicketActions();
  const [asset, setAsset] = useState<PickedAsset | null>(ticket.asset && { ...ticket.asset, location: null });
  const [people, setPeople] = useState(() => peopleOf(ticket));
  const corrections = peopleEdits(ticket, people);
  const form = useSchemaForm(detailsForm, detailsOf(ticket));
  const { control } = form;
  const names = { school: useSchools().nameOf, category: useCategories().nameOf };

  const save = submitWith(form, async (details) => {
    await edit(ticket, [...detailEdits(ticket, details, asset, names), ...corrections]);
    onClose();
  });
  const pickAsset = (picked: PickedAsset | null) => {
    setAsset(picked);
    if (picked?.location && !form.getValues('location')) form.setValue('location', picked.location);
  };

  return (
    <FormSheet
      title={t('menu.edit')}
      form={form}
      alsoChanged={asset?.id !== ticket.asset?.id || corrections.length > 0}
      onSubmit={save}
      onClose={onClose}
    >
      <TextControl control={control} name="subject" label={t('field.subject')} onSubmitEditing={save} />
      <PeopleFields ticket={ticket} value={people} onChange={setPeople} />
      <Controller
        control={control}
        name="categoryId"
        render={({ field }) => <CategorySelect optional value={field.value} onChange={field.onChange} />}
      />
      <AssetPicker optional label={t('field.asset')} value={asset} onChange={pickAsset} />
      <SchoolControl optional control={control} name="schoolId" />
      <TextControl optional control={control} name="location" label={t('field.location')} onSubmitEditing={save} />
      <Inline wrap style={styles.due}>
        <DateControl optional control={control} name="dueDate" label={t('field.dueAt')} style={styles.date} />
        <TextControl
          control={control}
          name="dueTime"
          label={t('field.dueTime')}
          placeholder={t('edit.timeHint')}
          autoCorrect={false}
          style={styles.time}
          onSubmitEditing={save}
        />
      </Inline>
    </FormSheet>
  );
}

const useStyles = makeStyles(() => ({
  due: { alignItems: 'flex-start' },
  date: { flexGrow: 3, flexBasis: 180 },
  time: { flexGrow: 2, flexBasis: 120 },
}));
