import type { RoutingRule, RoutingTable } from '@schooldesk/contract/routing/schemas';
import { useState } from 'react';
import { ActionSheet, Button, EmptyState, Inline, PagedList, Screen, Text } from '@/common/components';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { routingStrings } from '@/i18n/en/routing';
import { RuleRow } from '../components/RuleRow';
import { RuleSheet } from '../components/RuleSheet';
import { TrialSheet } from '../components/TrialSheet';
import { useRuleEdits } from '../hooks/useRuleEdits';
import { conditionsOf } from '../looks';
import { useRoutingTable } from '../services/api';

type Opened = { sheet: 'edit' | 'move' | 'trial'; rule?: RoutingRule };

export function RoutingScreen() {
  const { t } = useTranslation(routingStrings);
  const { query, table } = useRoutingTable();
  const [{ sheet, rule }, setOpened] = useState<Partial<Opened>>({});
  const close = () => setOpened({});
  const add = { label: t('add'), onPress: () => setOpened({ sheet: 'edit' }) };
  const count = table?.items.length ?? 0;
  const toolbar = count > 0 && (
    <Inline wrap spread>
      <Text variant="bodySmall" color="secondary">
        {t('order')}
      </Text>
      <Button
        compact
        variant="tinted"
        icon="flask-outline"
        label={t('trial.open')}
        onPress={() => setOpened({ sheet: 'trial' })}
      />
    </Inline>
  );
  return (
    <Screen readable scroll={false} title={t('title')} add={add} toolbar={toolbar}>
      <PagedList
        query={query}
        renderItem={({ item, index }) => (
          <RuleRow
            rule={item}
            number={index + 1}
            onEdit={() => setOpened({ sheet: 'edit', rule: item })}
            onMove={count > 1 ? () => setOpened({ sheet: 'move', rule: item }) : undefined}
          />
        )}
        empty={<EmptyState icon="git-branch-outline" title={t('none')} message={t('noneHint')} action={add} />}
      />
      {table && sheet === 'edit' && <RuleSheet table={table} rule={rule} onClose={close} />}
      {table && sheet === 'move' && rule && <MoveSheet table={table} id={rule.id} onClose={close} />}
      {sheet === 'trial' && <TrialSheet onClose={close} />}
    </Screen>
  );
}

function MoveSheet({ table, id, onClose }: { table: RoutingTable; id: string; onClose: () => void }) {
  const { t } = useTranslation(routingStrings);
  const { moveTo } = useRuleEdits(table);
  const place = table.items.findIndex((each) => each.id === id);
  const rule = table.items[place];
  if (!rule) return null;
  const to = (wanted: number) => () => moveTo(rule, wanted).catch(toastFailure);
  return (
    <ActionSheet
      title={conditionsOf(rule)}
      onClose={onClose}
      actions={[
        place > 1 && { label: t('moveFirst'), icon: 'push-outline', onPress: to(0) },
        place > 0 && { label: t('moveUp'), icon: 'arrow-up', onPress: to(place - 1) },
        place < table.items.length - 1 && { label: t('moveDown'), icon: 'arrow-down', onPress: to(place + 1) },
      ]}
    />
  );
}
