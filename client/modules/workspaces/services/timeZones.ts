import { uniq } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import type { Option } from '@/common/components';

/** `current` comes first. Hermes cannot list time zones, so on a phone it is offered with UTC alone. */
export function timeZoneOptions(current: string): Option[] {
  const [, known] = attempt(() => Intl.supportedValuesOf('timeZone'));
  return uniq([current, 'UTC', ...(known ?? [])]).map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
