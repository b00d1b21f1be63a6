import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { compact } from 'es-toolkit';
import { Banner, Button, Card, Section, Text } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';
import type { Import } from '../hooks/useImport';
import { changesIn } from '../services/changes';
import { saveRest } from '../services/transfer';
import { Columns } from './Columns';
import { Missing } from './Missing';
import { Questions } from './Questions';
import { ReportRows } from './ReportRows';

function Verdict({ report }: { report: ImportReport }) {
  const { t } = useTranslation(importStrings);
  const { applied, counts, questions } = report;
  const { rows, left } = changesIn(report);
  if (applied) {
    const done = compact([
      t('verdict.done', { added: counts.added.toLocaleString(), changed: counts.changed.toLocaleString() }),
      left > 0 && t('verdict.left', { count: left }),
      counts.wrong > 0 && t('verdict.leftOut', { count: counts.wrong }),
    ]);
    return <Banner tone="green" icon="checkmark-circle-outline" message={done.join(' ')} />;
  }
  if (questions.some(({ answer }) => !answer)) return <Banner message={t('verdict.asks')} />;
  if (counts.wrong > 0) return <Banner tone="red" message={t('verdict.wrong', { count: counts.wrong })} />;
  if (rows + left > 0) return <Banner tone="blue" message={t('verdict.ready')} />;
  if (counts.skipped > 0) return <Banner message={t('verdict.nothing')} />;
  return <Banner tone="green" icon="checkmark-circle-outline" message={t('verdict.same')} />;
}

function Listed({ title, description, items }: { title: string; description?: string; items: string[] }) {
  if (items.length === 0) return null;
  return (
    <Section title={title} description={description}>
      <Card>
        <Text>{items.join(' · ')}</Text>
      </Card>
    </Section>
  );
}

export function Report({ report, job }: { report: ImportReport; job: Import }) {
  const { t } = useTranslation(importStrings);
  const { applied, obstacle, rest, newSchools, accentedValues, messages } = report;
  const columns = (
    <>
      <Columns report={report} file={messages && 'tickets'} onChoose={job.chooseColumn} />
      {messages && <Columns report={messages} file="messages" onChoose={job.chooseColumn} />}
    </>
  );
  if (obstacle) {
    return (
      <>
        <Banner message={t('obstacle', { obstacle })} />
        {columns}
      </>
    );
  }
  return (
    <>
      <Section title={t(applied ? 'result' : 'preview')}>
        <Verdict report={report} />
        {rest && (
          <Button
            variant="tinted"
            icon="download-outline"
            label={t('rest')}
            onPress={() => saveRest(rest).catch(toastFailure)}
          />
        )}
        {messages?.rest && (
          <Button
            variant="tinted"
            icon="download-outline"
            label={t('messages.rest')}
            onPress={() => saveRest(messages.rest!, 'messages-not-imported.csv').catch(toastFailure)}
          />
        )}
        {messages && (
          <Text variant="bodySmall">
            {t('messages.counted', {
              added: messages.added.toLocaleString(),
              unchanged: messages.unchanged.toLocaleString(),
            })}
          </Text>
        )}
        <ReportRows report={report} />
      </Section>
      {!applied && <Questions report={report} job={job} />}
      <Listed title={t('newSchools')} items={newSchools} />
      {!applied && (
        <>
          <Missing report={report} job={job} />
          <Listed title={t('accents')} description={t('accentsHint')} items={accentedValues} />
          {columns}
        </>
      )}
    </>
  );
}
