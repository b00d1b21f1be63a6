import dayjs from 'dayjs';
import { range, union } from 'es-toolkit';
import { useState } from 'react';
import { Banner, Button, Card, Chip, Inline, Section, Sheet } from '@/common/components';
import { formatDate, toCalendarDate } from '@/common/dates';
import { DateField } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { ticketSettingsStrings } from '@/i18n/en/tickets.settings';
import { type DateRun, dateRuns } from '../services/dateRuns';

type ClosedDaysProps = { dates: string[]; error?: string; onChange: (dates: string[]) => void };

const labelOf = ({ first, last }: DateRun) =>
  first === last
    ? formatDate(first)
    : ticketSettingsStrings.t('closedRun', { first: formatDate(first), last: formatDate(last) });

export function ClosedDays({ dates, error, onChange }: ClosedDaysProps) {
  const { t } = useTranslation(ticketSettingsStrings);
  const [adding, setAdding] = useState(false);
  return (
    <Section title={t('closed')} description={t('closedHint')}>
      {error && <Banner tone="red" message={error} />}
      <Card>
        <Inline wrap>
          {dateRuns(dates).map((run) => (
            <Chip
              key={run.first}
              icon="close"
              label={labelOf(run)}
              aria-label={t('reopen', { date: labelOf(run) })}
              onPress={() => onChange(dates.filter((date) => date < run.first || date > run.last))}
            />
          ))}
          <Button compact variant="tinted" icon="add" label={t('addClosed')} onPress={() => setAdding(true)} />
        </Inline>
      </Card>
      {adding && (
        <RangeSheet onAdd={(added) => onChange(union(dates, added).sort())} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

function RangeSheet({ onAdd, onClose }: { onAdd: (dates: string[]) => void; onClose: () => void }) {
  const { t } = useTranslation(ticketSettingsStrings);
  const [first, setFirst] = useState('');
  const [last, setLast] = useState('');
  const [errors, setErrors] = useState<{ first?: string; last?: string }>({});
  const add = () => {
    const length = dayjs(last || first).diff(first, 'day') + 1;
    if (!first) return setErrors({ first: t('pickFirst') });
    if (length < 1 || length > 366) return setErrors({ last: t('badRange') });
    onAdd(range(length).map((day) => toCalendarDate(dayjs(first).add(day, 'day'))));
    onClose();
  };
  return (
    <Sheet title={t('addClosed')} onClose={onClose} footer={<Button label={t('addClosed')} onPress={add} />}>
      <DateField label={t('closedFrom')} value={first} error={errors.first} onChange={setFirst} />
      <DateField
        optional
        label={t('closedTo')}
        value={last}
        min={first || undefined}
        error={errors.last}
        onChange={setLast}
      />
    </Sheet>
  );
}
