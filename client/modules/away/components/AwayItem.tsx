import { useState } from 'react';
import { ListItem } from '@/common/components';
import { useTranslation } from '@/i18n';
import { awayStrings } from '@/i18n/en/away';
import { useAway } from '../hooks/useAway';
import { type Absentee, AwaySheet } from './AwaySheet';

/** A line of a settings list that shows a user's absence, and sets it. */
export function AwayItem({ userId, works, approves }: Absentee) {
  const { t } = useTranslation(awayStrings);
  const { absenceOf, awayMark } = useAway();
  const [editing, setEditing] = useState(false);
  const absence = absenceOf(userId);
  const cover = absence?.coverName
    ? t('coveredBy', { name: absence.coverName })
    : t(works ? 'uncovered' : 'approvalsUncovered');
  return (
    <>
      <ListItem
        icon="airplane-outline"
        tone={absence && 'amber'}
        title={awayMark(userId) ?? t('set')}
        subtitle={absence ? cover : t(works ? (approves ? 'setHintBoth' : 'setHint') : 'setHintApprovals')}
        onPress={() => setEditing(true)}
      />
      {editing && <AwaySheet {...{ userId, works, approves, absence }} onClose={() => setEditing(false)} />}
    </>
  );
}
