import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { Card, Section, Select, Stack } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';
import type { Import } from '../hooks/useImport';

/** The values that only the admin can explain. */
export function Questions({ report: { questions }, job }: { report: ImportReport; job: Import }) {
  const { t } = useTranslation(importStrings);
  if (questions.length === 0) return null;
  const chosen = new Map(job.input?.choices?.values?.map(({ value, meaning }) => [value, meaning]));
  return (
    <Section title={t('questions')} description={t('questionsHint')}>
      <Card>
        <Stack>
          {questions.map(({ field, value, options, answer }) => (
            <Select
              key={`${field} ${value}`}
              label={field === value ? field : t('question', { field, value })}
              options={options.map((option) => ({ value: option, label: option }))}
              value={options.find((option) => option === chosen.get(value)) ?? answer}
              onChange={(meaning) => job.answer({ value, meaning })}
            />
          ))}
        </Stack>
      </Card>
    </Section>
  );
}
