import type { AssetStatus } from '@schooldesk/contract/lookup/rules';
import type { Person } from '@schooldesk/contract/lookup/schemas';
import { compact } from 'es-toolkit';
import type { Tone } from '@/common/theme';
import { t } from '@/i18n/en/lookup';

export const STATUS_TONES: Record<AssetStatus, Tone> = {
  in_use: 'green',
  spare: 'blue',
  repair: 'amber',
  retired: 'grey',
};

export const dotted = (...parts: (string | null | undefined)[]) => compact(parts).join(' · ');

/** Enough to tell namesakes apart. */
export const describePerson = ({ kind, role, externalId, department }: Person) =>
  dotted(role ?? t(`kind.${kind}`), department, externalId && t('person.withId', { id: externalId }));
