import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import type { Asset } from '@schooldesk/contract/assets/schemas';
import { useState } from 'react';
import { Button, Inline, Picker, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { commonStrings } from '@/i18n/en/common';
import { useLookup } from '@/modules/lookup/hooks/useLookup';
import { describePerson } from '@/modules/people/looks';
import { useAssignAsset, useReturnAsset } from '../services/api';

function PersonPicker({
  title,
  onPick,
  onClose,
}: {
  title: string;
  onPick: (id: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation(assetStrings);
  const [text, setText] = useState('');
  const lookup = useLookup(text, 'people');
  const people = lookup.data?.people.filter(({ active }) => active) ?? [];
  return (
    <Picker
      title={title}
      options={people.map((person) => ({ value: person.id, label: person.name, description: describePerson(person) }))}
      onSearch={setText}
      loading={lookup.loading}
      emptyText={lookup.error ? errorMessage(lookup.error) : t(text.trim() ? 'noHolderMatch' : 'holderSearchHint')}
      onChange={onPick}
      onClose={onClose}
    />
  );
}

/** The buttons that hand an asset out and take it back. */
export function Assignment({ asset }: { asset: Asset }) {
  const { t } = useTranslation(assetStrings);
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const mayAssign = useAllows(READS_PEOPLE) && asset.status !== 'retired';
  const { tag } = asset;
  const params = { id: asset.id };
  const options = { onError: toastFailure };
  const assign = useAssignAsset({
    ...options,
    onSuccess: ({ assignedPersonName }) => toast.success(t('assigned', { tag, name: assignedPersonName ?? '' })),
  });
  const returning = useReturnAsset(options);
  const takeBack = () => {
    const personId = asset.assignedPersonId;
    const undo = personId
      ? {
          label: commonStrings.t('undo'),
          onPress: () => assign.mutate({ params, body: { personId, undoesReturn: true, statusBefore: asset.status } }),
        }
      : undefined;
    const onSuccess = ({ status }: Asset) =>
      toast.success(t(status === 'repair' ? 'returnedForRepair' : 'returned', { tag }), undo);
    returning.mutate({ params }, { onSuccess });
  };
  if (!useAllows(EDITS_ASSETS) || !(mayAssign || asset.assigned)) return null;
  return (
    <Inline>
      {mayAssign && (
        <Button
          variant="tinted"
          style={styles.button}
          label={t(asset.assigned ? 'reassign' : 'assign')}
          busy={assign.isPending}
          onPress={() => setChoosing(true)}
        />
      )}
      {asset.assigned && (
        <Button
          variant="tinted"
          style={styles.button}
          label={t('return')}
          busy={returning.isPending}
          onPress={takeBack}
        />
      )}
      {choosing && (
        <PersonPicker
          title={t('assignTitle', { tag })}
          onPick={(personId) => assign.mutate({ params, body: { personId } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(() => ({ button: { flexGrow: 1 } }));
