import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import type { Tone } from '@/common/theme';

export const STATUS_TONES: Record<AssetStatus, Tone> = {
  in_use: 'green',
  spare: 'blue',
  repair: 'amber',
  retired: 'grey',
};
