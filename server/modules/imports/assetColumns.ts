import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import { type Layout, meanings } from './headings';
import { SCHOOL_HEADINGS } from './schoolColumn';

/** Besides our own, these are the headings of Google Admin (ChromeOS devices), Intune and Snipe-IT. */
const headings = {
  tag: [
    'Asset tag',
    'Tag',
    'annotatedAssetId',
    'Asset ID',
    'Asset number',
    'Asset no',
    'Tag number',
    'Tag no',
    'Inventory number',
    'Barcode',
  ],
  name: ['Name', 'Asset name', 'Device name', 'Item name', 'Item', 'Description'],
  serial: ['Serial number', 'Serial', 'Serial no', 'S/N', 'Service tag'],
  model: ['Model', 'Model name', 'Device model'],
  school: SCHOOL_HEADINGS,
  location: ['Location', 'annotatedLocation', 'Room', 'Default location'],
  status: ['Status', 'Asset status'],
  provisioning: ['Provision status'],
  holder: ['Assigned to', 'Primary user email address', 'Primary user UPN', 'annotatedUser', 'Email', 'Username'],
} as const;

export type AssetField = keyof typeof headings;

export const assetLayout: Layout<AssetField> = { headings, required: [['tag', 'serial']] };

const statusMeant = meanings<AssetStatus>({
  in_use: 'in use, active, deployed, assigned, checked out, provisioned, in service',
  spare: 'spare, ready to deploy, deployable, available, in stock, in storage, storage, inactive',
  repair: 'repair, in repair, out for repair, out for diagnostics, broken, damaged, pending, undeployable',
  retired: 'retired, deprovisioned, disabled, archived, disposed, lost, stolen, lost/stolen, broken - not fixable',
});

/** Snipe-IT adds the real state to its own label, as in "Ready to Deploy (deployed)". */
export function readStatus(text: string): AssetStatus | undefined {
  const [label = '', state = ''] = text.split('(');
  return statusMeant(state) === 'in_use' ? 'in_use' : (statusMeant(label) ?? statusMeant(state));
}
