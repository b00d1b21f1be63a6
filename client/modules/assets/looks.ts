import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import type { Tone } from '@/common/theme';

export const STATUS_TONES: Record<AssetStatus, Tone> = {
  in_use: 'green',
  spare: 'blue',
  repair: 'amber',
  retired: 'grey',
};

/** An import names an asset after its model, which is then not worth a second line. */
export const modelBesideName = ({ name, model }: { name: string; model?: string | null }) =>
  model && model !== name ? model : undefined;
