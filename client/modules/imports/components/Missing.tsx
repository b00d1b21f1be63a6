import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { Card, Checkbox, Section, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';
import type { Import } from '../hooks/useImport';

/** Offers to mark those whom a full roster lacks. */
export function Missing({ report: { missing }, job }: { report: ImportReport; job: Import }) {
  const { t } = useTranslation(importStrings);
  const offered = missing.filter(({ looksFull, marked }) => looksFull || marked);
  if (offered.length === 0) return null;
  return (
    <Section title={t('missing.title')} description={t('missing.hint')}>
      {offered.map(({ kind, count, names }) => (
        <Card key={kind}>
          <Checkbox
            label={t(`missing.${kind}`, { count })}
            value={job.input?.choices?.markLeft?.includes(kind) ?? false}
            onChange={() => job.toggleLeft(kind)}
          />
          <Text variant="bodySmall" color="secondary">
            {names.join(', ')}
          </Text>
          {names.length < count && (
            <Text variant="caption" color="secondary">
              {t('firstRows', { shown: names.length, total: count.toLocaleString() })}
            </Text>
          )}
        </Card>
      ))}
    </Section>
  );
}
