import { type Absence, absenceInput } from '@schooldesk/contract/away/schemas';
import { Button } from '@/common/components';
import {
  DateControl,
  FormSheet,
  SelectControl,
  showFormError,
  submitWith,
  ToggleControl,
  useEditForm,
} from '@/common/forms';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { awayStrings } from '@/i18n/en/away';
import { useAway } from '../hooks/useAway';
import { useCovers, useSetAway, useSetBack } from '../services/api';

/** Whether the user works tickets, and whether they approve requests. */
export type Absentee = { userId: string; works?: boolean; approves?: boolean };
type AwaySheetProps = Absentee & { absence?: Absence; onClose: () => void };

export function AwaySheet({ userId, works, approves, absence, onClose }: AwaySheetProps) {
  const { t } = useTranslation(awayStrings);
  const { awayMark, today } = useAway();
  const covers = useCovers(userId);
  const { form, edit } = useEditForm(absenceInput, {
    until: absence?.until ?? today,
    coverId: absence?.coverId ?? null,
    handOver: false,
  });
  const { control } = form;
  const params = { id: userId };
  const setAway = useSetAway();
  const setBack = useSetBack({ onSuccess: onClose, onError: (error) => showFormError(form, error) });
  const submit = submitWith(form, async (body) => {
    await edit(body, ({ whole }) => setAway.mutateAsync({ params, body: whole }));
    onClose();
  });
  const options = (covers.data?.items ?? []).map(({ id, name, email, ...cover }) => ({
    value: id,
    label: name,
    description: joinWithDots(awayMark(id), approves && !cover.approves && t('cannotApprove'), email),
  }));

  return (
    <FormSheet title={t('title')} form={form} onSubmit={submit} onClose={onClose}>
      <DateControl control={control} name="until" label={t('until')} />
      <SelectControl
        optional
        control={control}
        name="coverId"
        label={t('cover')}
        placeholder={t('nobody')}
        options={options}
        loading={covers.isLoading}
      />
      {works && <ToggleControl control={control} name="handOver" label={t('handOver')} hint={t('handOverHint')} />}
      {absence && (
        <Button
          variant="tinted"
          label={t('back')}
          busy={setBack.isPending}
          onPress={() => setBack.mutate({ params })}
        />
      )}
    </FormSheet>
  );
}
