import { newQueueInput } from '@schooldesk/contract/queues/inputs';
import { QUEUE_KINDS } from '@schooldesk/contract/queues/rules';
import type { Queue } from '@schooldesk/contract/queues/schemas';
import { useState } from 'react';
import { Text } from '@/common/components';
import { FormSheet, SelectControl, submitWith, TextControl, useSchemaForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { queueStrings } from '@/i18n/en/queues';
import { MemberList } from '@/modules/users/components/MemberList';
import { useCreateQueue, useUpdateQueue } from '../services/api';

const kindOptions = QUEUE_KINDS.map((value) => ({ value, label: queueStrings.t(`kinds.${value}`) }));

export function QueueSheet({ queue, onClose }: { queue?: Queue; onClose: () => void }) {
  const { t } = useTranslation(queueStrings);
  const create = useCreateQueue();
  const edit = useUpdateQueue();
  const [newMembers, setNewMembers] = useState<Queue['members']>();
  const form = useSchemaForm(newQueueInput, { name: queue?.name ?? '', kind: queue?.kind ?? 'it' });
  const { control } = form;

  const submit = submitWith(form, async (fields) => {
    const body = { ...fields, memberIds: newMembers?.map(({ id }) => id) };
    await (queue ? edit.mutateAsync({ params: { id: queue.id }, body }) : create.mutateAsync({ body }));
    onClose();
  });

  return (
    <FormSheet
      title={t(queue ? 'edit' : 'add')}
      form={form}
      onSubmit={submit}
      alsoChanged={newMembers !== undefined}
      onClose={onClose}
    >
      <TextControl control={control} name="name" label={t('name')} autoFocus={!queue} autoComplete="off" />
      <SelectControl control={control} name="kind" label={t('kind')} hint={t('kindHint')} options={kindOptions} />
      <MemberList members={newMembers ?? queue?.members ?? []} onChange={setNewMembers} />
      <Text variant="caption" color="secondary">
        {t('membersHint')}
      </Text>
    </FormSheet>
  );
}
