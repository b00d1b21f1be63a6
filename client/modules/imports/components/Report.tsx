import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { Banner, Card, ListItem, Section, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';
import { ReportRows } from './ReportRows';

function Verdict({ report: { applied, counts } }: { report: ImportReport }) {
  const { t } = useTranslation(importStrings);
  const { added, changed, wrong } = counts;
  if (wrong > 0) return <Banner tone="red" message={t('verdict.wrong', { count: wrong })} />;
  if (!applied && added + changed > 0) return <Banner tone="blue" message={t('verdict.ready')} />;
  const message = applied
    ? t('verdict.done', { added: added.toLocaleString(), changed: changed.toLocaleString() })
    : t('verdict.same');
  return <Banner tone="green" icon="checkmark-circle-outline" message={message} />;
}

export function Report({ report }: { report: ImportReport }) {
  const { t } = useTranslation(importStrings);
  const { applied, columns, ignoredHeadings, accentedValues } = report;
  return (
    <>
      <Section title={t(applied ? 'result' : 'preview')}>
        <Verdict report={report} />
        <ReportRows report={report} />
      </Section>
      {!applied && accentedValues.length > 0 && (
        <Section title={t('accents')} description={t('accentsHint')}>
          <Card>
            <Text>{accentedValues.join(' · ')}</Text>
          </Card>
        </Section>
      )}
      {!applied && (
        <Section title={t('columns')} description={t('columnsHint')}>
          <Card flush>
            {columns.map(({ field, headings }) => (
              <ListItem key={field} title={field} value={headings.join(', ')} />
            ))}
          </Card>
          {ignoredHeadings.length > 0 && (
            <Text variant="caption" color="secondary">
              {t('ignored', { headings: ignoredHeadings.join(', ') })}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}
