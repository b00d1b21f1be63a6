import { auditDays, type AuditFilter } from '@schooldesk/contract/audit/schemas';
import { useState } from 'react';
import { Button, Chip, Sheet } from '@/common/components';
import { formatFullDate } from '@/common/dates';
import { DateControl, submitWith, useSchemaForm } from '@/common/forms';
import { FieldPair } from '@/common/forms/FieldPair';
import { useTranslation } from '@/i18n';
import { auditStrings } from '@/i18n/en/audit';
import { commonStrings } from '@/i18n/en/common';

type Days = Pick<AuditFilter, 'from' | 'to'>;
type DatesProps = Days & { onChange: (days: Days) => void };

function DatesSheet({ from, to, onChange, onClose }: DatesProps & { onClose: () => void }) {
  const { t } = useTranslation(auditStrings);
  const { t: common } = useTranslation(commonStrings);
  const form = useSchemaForm(auditDays, { from, to });
  const choose = (days: { from?: string | null; to?: string | null }) => {
    onChange({ from: days.from ?? undefined, to: days.to ?? undefined });
    onClose();
  };
  const footer = (
    <>
      <Button label={t('dates.apply')} onPress={submitWith(form, choose)} />
      {(from ?? to) && <Button variant="tinted" label={common('clear')} onPress={() => choose({})} />}
    </>
  );
  return (
    <Sheet title={t('dates.label')} footer={footer} onClose={onClose}>
      <FieldPair>
        <DateControl optional control={form.control} name="from" label={t('dates.from')} emptyAs={null} />
        <DateControl optional control={form.control} name="to" label={t('dates.to')} emptyAs={null} />
      </FieldPair>
    </Sheet>
  );
}

export function DatesFilter(props: DatesProps) {
  const { t } = useTranslation(auditStrings);
  const [open, setOpen] = useState(false);
  const { from, to } = props;
  const words = from && to ? 'between' : from ? 'since' : to ? 'until' : 'label';
  return (
    <>
      <Chip
        dropdown
        label={t(`dates.${words}`, { from: formatFullDate(from), to: formatFullDate(to) })}
        selected={words !== 'label'}
        aria-expanded={open}
        onPress={() => setOpen(true)}
      />
      {open && <DatesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
