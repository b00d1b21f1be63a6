import type { RoutingFacts } from '@schooldesk/contract/routing/schemas';
import { useState } from 'react';
import { Banner, QueryState, Sheet } from '@/common/components';
import { useTranslation } from '@/i18n';
import { routingStrings } from '@/i18n/en/routing';
import { outcomeOf } from '../looks';
import { useRoutingTrial } from '../services/api';
import { FactFields } from './FactFields';

export function TrialSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(routingStrings);
  const [facts, setFacts] = useState<RoutingFacts>({ kind: 'it' });
  const trial = useRoutingTrial(facts);
  return (
    <Sheet title={t('trial.open')} onClose={onClose}>
      <FactFields facts={facts} none={t('trial.none')} onChange={(changes) => setFacts({ ...facts, ...changes })} />
      <QueryState query={trial}>
        {(route) => (
          <Banner
            testID="routing-trial"
            tone={route.ruleNumber ? 'green' : 'grey'}
            message={t(route.ruleNumber ? 'trial.won' : 'trial.lost', {
              number: route.ruleNumber,
              outcome: outcomeOf(route),
            })}
          />
        )}
      </QueryState>
    </Sheet>
  );
}
