import { AUDIT_KINDS } from '@schooldesk/contract/audit/rules';
import type { AuditRecord } from '@schooldesk/contract/audit/schemas';
import { personLabel } from '@schooldesk/contract/requests/answers';
import { mapValues } from 'es-toolkit';
import { EmptyState, PagedList, Row, Screen, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useParams, useShow } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { auditStrings } from '@/i18n/en/audit';
import { ExportButton } from '@/modules/exports/components/ExportButton';
import { AuditFilters } from '../components/AuditFilters';
import { useAuditLog } from '../services/api';

const WARNINGS = ['signIn.failed', 'signIn.tokenReused'];

export function AuditLogScreen() {
  const { t } = useTranslation(auditStrings);
  const show = useShow<'AuditLog'>();
  const { kind, userId, personId, from, to } = useParams<'AuditLog'>() ?? {};
  const filter = { kind: AUDIT_KINDS.find((known) => known === kind), userId, personId, from, to };
  const entries = useAuditLog(filter);
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatch')}
      message={t('noMatchHint')}
      action={{ label: t('clear'), onPress: () => show(mapValues(filter, () => undefined)) }}
    />
  ) : (
    <EmptyState icon="receipt-outline" title={t('empty')} message={t('emptyHint')} />
  );
  return (
    <Screen
      readable
      title={t('title')}
      scroll={false}
      actions={<ExportButton list="audit" query={filter} />}
      onRefresh={() => entries.refetch()}
      toolbar={<AuditFilters filter={filter} personName={entries.items?.[0]?.personName} onChange={show} />}
    >
      <PagedList query={entries} tabIndex={0} renderItem={({ item }) => <Entry entry={item} />} empty={empty} />
    </Screen>
  );
}

function Entry({ entry }: { entry: AuditRecord }) {
  const { action, actorName, summary, personName, personExternalId, at } = entry;
  const { t } = useTranslation(auditStrings);
  const isSignIn = action.startsWith('signIn.');
  return (
    <Row edge={WARNINGS.includes(action) ? 'red' : isSignIn ? 'grey' : 'indigo'} testID="audit-entry">
      <Text selectable variant="label">
        {summary}
      </Text>
      {personName && (
        <Text selectable variant="bodySmall">
          {personLabel({ name: personName, externalId: personExternalId ?? '' })}
        </Text>
      )}
      <Text variant="caption" color="secondary">
        {`${actorName ?? t(isSignIn ? 'visitor' : 'system')} · ${formatDateTime(at)}`}
      </Text>
    </Row>
  );
}
