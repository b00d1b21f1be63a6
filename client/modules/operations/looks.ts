import { isStale, type ServiceState, type Severity } from '@schooldesk/contract/operations/rules';
import type { ServiceHealth } from '@schooldesk/contract/operations/schemas';
import { sortBy } from 'es-toolkit';
import type { IconName } from '@/common/components';
import type { Tone } from '@/common/theme';

export const SEVERITY_TONES: Record<Severity, Tone> = { info: 'blue', warning: 'amber', critical: 'red' };

type ShownState = ServiceState | 'stale';

export const STATE_LOOKS: Record<ShownState, { tone: Tone; icon: IconName }> = {
  outage: { tone: 'red', icon: 'close-circle' },
  degraded: { tone: 'amber', icon: 'warning' },
  stale: { tone: 'grey', icon: 'help-circle' },
  operational: { tone: 'green', icon: 'checkmark-circle' },
};

export const shownStateOf = (service: ServiceHealth, now: number): ShownState =>
  isStale(service, now) ? 'stale' : service.state;

export const worstFirst = (services: readonly ServiceHealth[], now: number) =>
  sortBy(services, [(service) => Object.keys(STATE_LOOKS).indexOf(shownStateOf(service, now))]);
