import { MANAGES_OPERATIONS, needsAttention } from '@schooldesk/contract/operations/rules';
import type { ServiceHealth } from '@schooldesk/contract/operations/schemas';
import { useState } from 'react';
import { EmptyState, Inline, PagedList, Pill, Row, Stack, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useParams, useShow } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { operationsStrings } from '@/i18n/en/operations';
import { KnownProblemRows } from '@/modules/tickets/components/duplicates/KnownProblems';
import { shownStateOf, STATE_LOOKS, worstFirst } from '../looks';
import { useServices } from '../services/api';
import { Column } from './Column';
import { ServiceSheet } from './ServiceSheet';

function ServiceRow({ service, onPress }: { service: ServiceHealth; onPress?: () => void }) {
  const { t } = useTranslation(operationsStrings);
  const now = useMinute();
  const state = shownStateOf(service, now);
  const ago = formatAgo(service.lastCheckedAt, now);
  return (
    <Row testID="service" edge={STATE_LOOKS[state].tone} onPress={onPress}>
      <Inline>
        <Stack grow>
          <Text variant="rowTitle">{service.service}</Text>
        </Stack>
        <Pill label={t(`state.${state}`)} {...STATE_LOOKS[state]} />
      </Inline>
      {service.message && <Text variant="bodySmall">{service.message}</Text>}
      <Text variant="caption" color="secondary">
        {state === 'stale'
          ? t('services.staleCheck', { ago, state: t(`state.${service.state}`) })
          : t(service.staleAt ? 'services.checked' : 'services.setByHand', { ago })}
      </Text>
    </Row>
  );
}

export function ServiceBoard({ titled }: { titled: boolean }) {
  const { t } = useTranslation(operationsStrings);
  const show = useShow<'Operations'>();
  const troubledOnly = useParams<'Operations'>()?.services === 'attention';
  const now = useMinute();
  const services = useServices();
  const [editing, setEditing] = useState<{ service?: ServiceHealth }>();
  const add = useAllows(MANAGES_OPERATIONS) ? { label: t('services.add'), onPress: () => setEditing({}) } : undefined;
  const board = worstFirst(services.items ?? [], now);
  return (
    <Column
      title={titled ? t('services.title') : undefined}
      views={[t('services.all'), t('services.attention')]}
      other={troubledOnly}
      onView={(other) => show({ services: other ? 'attention' : undefined })}
      add={add}
    >
      <PagedList
        query={services}
        ListHeaderComponent={KnownProblemRows}
        items={board.filter((service) => !troubledOnly || needsAttention(service, now))}
        renderItem={({ item }) => <ServiceRow service={item} onPress={add && (() => setEditing({ service: item }))} />}
        empty={
          board.length > 0 ? (
            <EmptyState icon="checkmark-circle-outline" tone="green" title={t('services.allWell')} />
          ) : (
            <EmptyState icon="pulse-outline" title={t('services.none')} message={t('services.noneHint')} action={add} />
          )
        }
      />
      {editing && <ServiceSheet service={editing.service} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}
