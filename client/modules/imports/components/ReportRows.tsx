import type { RowOutcome } from '@schooldesk/contract/imports/rules';
import type { ImportReport } from '@schooldesk/contract/imports/schemas';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { Button, Card, Chip, Inline, ListItem, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { importStrings } from '@/i18n/en/imports';

type Group = RowOutcome | 'warned';

/** What needs a look comes first. */
const GROUPS: Group[] = ['wrong', 'warned', 'added', 'changed', 'skipped', 'unchanged'];
const SHOWN_AT_FIRST = 5;

/** The count of each outcome, and the rows of the chosen one. */
export function ReportRows({ report }: { report: ImportReport }) {
  const { t } = useTranslation(importStrings);
  const totals = { ...report.counts, warned: report.warnings };
  const groups = GROUPS.filter((group) => totals[group] > 0);
  const [picked, setChosen] = useState<Group>();
  const chosen = groups.find((group) => group === picked) ?? groups[0] ?? 'added';
  const [expanded, setExpanded] = useState(false);
  const listed = report.rows.filter(({ outcome, warning }) => (chosen === 'warned' ? warning : outcome === chosen));
  const shown = expanded ? listed : listed.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      <Inline wrap>
        {groups.map((group) => (
          <Chip
            key={group}
            label={t('counted', { label: t(`outcome.${group}`), total: totals[group].toLocaleString() })}
            selected={group === chosen}
            onPress={() => setChosen(group)}
          />
        ))}
      </Inline>
      <Card flush edge={chosen === 'wrong' ? 'red' : undefined}>
        {shown.map(({ line, outcome, label, cause, warning }) => (
          <ListItem
            key={`${line} ${label} ${cause}`}
            title={label || t('unread')}
            subtitle={compact([outcome === 'changed' ? t('changes', { fields: cause }) : cause, warning]).join(' ')}
            value={t('line', { line })}
          />
        ))}
        {shown.length < listed.length && (
          <Button variant="text" label={t('showRows')} onPress={() => setExpanded(true)} />
        )}
      </Card>
      {shown.length < totals[chosen] && (
        <Text variant="caption" color="secondary">
          {t('firstRows', { shown: shown.length, total: totals[chosen].toLocaleString() })}
        </Text>
      )}
    </>
  );
}
