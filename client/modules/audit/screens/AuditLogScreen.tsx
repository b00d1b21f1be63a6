import type { AuditRecord } from '@schooldesk/contract/audit/schemas';
import { Chip, ChipRow, EmptyState, PagedList, Row, Screen, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useParams, useShow } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { auditStrings } from '@/i18n/en/audit';
import { useAuditLog, useFilteredUser } from '../services/api';

const KINDS = [undefined, 'signIns', 'changes'] as const;
const WARNINGS = ['signIn.failed', 'signIn.tokenReused'];

export function AuditLogScreen() {
  const { t } = useTranslation(auditStrings);
  const show = useShow<'AuditLog'>();
  const { userId, kind: asked } = useParams<'AuditLog'>() ?? {};
  const kind = KINDS.find((known) => known === asked);
  const entries = useAuditLog({ kind, userId });
  const user = useFilteredUser(userId);
  const name = user.data?.name ?? t('oneUser');
  return (
    <Screen
      readable
      title={t('title')}
      scroll={false}
      onRefresh={() => entries.refetch()}
      toolbar={
        <ChipRow>
          {userId ? (
            <Chip
              selected
              icon="close"
              tone="violet"
              label={name}
              aria-label={t('showEveryone', { name })}
              onPress={() => show({ userId: undefined })}
            />
          ) : null}
          {KINDS.map((value) => (
            <Chip
              key={value ?? 'all'}
              label={t(`kind.${value ?? 'all'}`)}
              selected={value === kind}
              onPress={() => show({ kind: value })}
            />
          ))}
        </ChipRow>
      }
    >
      <PagedList
        query={entries}
        tabIndex={0}
        renderItem={({ item }) => <Entry entry={item} />}
        empty={<EmptyState icon="receipt-outline" title={t('empty')} message={t('emptyHint')} />}
      />
    </Screen>
  );
}

function Entry({ entry: { action, actorName, summary, at } }: { entry: AuditRecord }) {
  const { t } = useTranslation(auditStrings);
  const isSignIn = action.startsWith('signIn.');
  return (
    <Row edge={WARNINGS.includes(action) ? 'red' : isSignIn ? 'grey' : 'indigo'} testID="audit-entry">
      <Text selectable variant="label">
        {summary}
      </Text>
      <Text variant="caption" color="secondary">
        {`${actorName ?? t(isSignIn ? 'visitor' : 'system')} · ${formatDateTime(at)}`}
      </Text>
    </Row>
  );
}
