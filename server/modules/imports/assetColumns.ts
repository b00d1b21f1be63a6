import type { AssetStatus } from '@schooldesk/contract/assets/rules';
import { isPlaceholder, type Layout, meanings } from './headings';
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
  holder: [
    'Assigned to',
    'Checked out to',
    'Checked out to: Full name',
    'annotatedUser',
    'Primary user display name',
    'Issued to',
    'Assigned user',
    'Assignee',
    'Holder',
    'Borrower',
    'Owner',
    'Full name',
    'Student name',
    'Staff name',
    'Employee name',
    'Teacher name',
    'Student',
    'Staff member',
    'Employee',
    'Teacher',
    'User',
    'Checked out',
  ],
  holderEmail: [
    'Holder email',
    'Checked out to: Email',
    'Primary user email address',
    'Primary user UPN',
    'Assigned to email',
    'User email',
    'Student email',
    'Staff email',
    'Employee email',
    'Teacher email',
    'Email',
    'Email address',
  ],
  holderId: ['Holder ID', 'Employee ID', 'Employee number', 'Employee no', 'Staff ID'],
  studentId: ['Student ID', 'Student number'],
  holderUserName: ['Holder user name', 'Checked out to: Username', 'Username', 'Login'],
  holderFirstName: ['Holder first name', 'Checked out to: First name', 'Student first name', 'First name'],
  holderLastName: ['Holder last name', 'Checked out to: Last name', 'Student last name', 'Last name'],
  checkoutType: ['Checkout type', 'Type'],
} as const;

export type AssetField = keyof typeof headings;

export const assetLayout: Layout<AssetField> = {
  headings,
  required: [['tag', 'serial']],
  // Beside a student, a teacher is the one whose class they are in.
  lastResort: {
    headings: ['Teacher', 'Teacher name', 'Teacher email'],
    fields: ['holder', 'holderEmail', 'holderId', 'studentId', 'holderUserName', 'holderLastName'],
  },
};

const statusMeant = meanings<AssetStatus>({
  in_use: 'in use, active, deployed, assigned, checked out, issued, provisioned, in service',
  spare:
    'spare, ready to deploy, deployable, available, in stock, in storage, storage, shelf, inactive, returned, ' +
    'collected, checked in, pre-provisioned',
  repair: 'repair, in repair, out for repair, out for diagnostics, broken, damaged, pending, undeployable',
  retired: 'retired, deprovisioned, disabled, archived, disposed, lost, stolen, lost/stolen, broken - not fixable',
});

/** Google's rarer statuses do not say where a device is, so the admin is asked, with these as the first answers. */
export const likelyStatus = meanings<Exclude<AssetStatus, 'retired'>>({
  in_use: 'delinquent',
  spare: 'shipped',
  repair: 'return requested, return arrived',
});

/** Snipe-IT adds the real state to a label: "Loaner (deployable)" in a report, and "Loaner Deployed" in a list. */
export function readStatus(text: string): AssetStatus | undefined {
  const [, label = text, state = ''] = /^(.*)\(([^(]*)\)$/.exec(text) ?? [];
  const isDeployed = /(?<!\b(not|never|be|yet)) deployed$/i.test(text) || statusMeant(state) === 'in_use';
  return isDeployed ? 'in_use' : (statusMeant(label) ?? statusMeant(state));
}

/** What firmware reports when its maker set no serial number or tag. */
const fillerMeant = meanings({
  filler: 'to be filled by O.E.M., default string, system serial number, chassis serial number, no asset tag, invalid',
});

export const isFillerTag = (text: string) => isPlaceholder(text) || Boolean(fillerMeant(text));
export const isFillerSerial = (text: string) => isFillerTag(text) || /^(0+|0?1234567890?)$/.test(text);
