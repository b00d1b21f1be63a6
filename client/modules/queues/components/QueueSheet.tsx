import { queueInput } from '@schooldesk/contract/queues/inputs';
import { QUEUE_KINDS } from '@schooldesk/contract/queues/rules';
import type { Queue } from '@schooldesk/contract/queues/schemas';
import { Controller } from 'react-hook-form';
import { Text } from '@/common/components';
import { FormSheet, SelectControl, submitWith, TextControl, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { queueStrings } from '@/i18n/en/queues';
import { MemberList } from '@/modules/users/components/MemberList';
import { useCreateQueue, useRetireQueue, useUpdateQueue } from '../services/api';

const kindOptions = QUEUE_KINDS.map((value) => ({ value, label: queueStrings.t(`kinds.${value}`) }));

export function QueueSheet({ queue, onClose }: { queue?: Queue; onClose: () => void }) {
  const { t } = useTranslation(queueStrings);
  const create = useCreateQueue();
  const patch = useUpdateQueue();
  const retire = useRetireQueue();
  const { form, save } = useEditForm(queueInput, queue ?? { name: '', kind: 'it', memberIds: [] });
  const { control } = form;

  const submit = submitWith(form, async (body) => {
    await save(body, { id: queue?.id, create, patch });
    onClose();
  });

  return (
    <FormSheet
      title={t(queue ? 'edit' : 'add')}
      form={form}
      onSubmit={submit}
      removal={
        queue && {
          label: t('retire'),
          title: t('retireTitle', { name: queue.name }),
          message: t('retireMessage'),
          remove: () => retire.mutateAsync({ params: { id: queue.id } }),
        }
      }
      onClose={onClose}
    >
      <TextControl control={control} name="name" label={t('name')} autoFocus={!queue} autoComplete="off" />
      <SelectControl control={control} name="kind" label={t('kind')} hint={t('kindHint')} options={kindOptions} />
      <Controller
        control={control}
        name="memberIds"
        render={({ field }) => (
          <MemberList group="queue" known={queue?.members ?? []} ids={field.value} onChange={field.onChange} />
        )}
      />
      <Text variant="caption" color="secondary">
        {t('membersHint')}
      </Text>
    </FormSheet>
  );
}
