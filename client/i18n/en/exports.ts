import { defineStrings } from '@/i18n';

export const exportStrings = defineStrings('exports', {
  csv: 'Export CSV',
  ticketsHint: 'The tickets in this list that you work',
  preparing: 'Preparing the download…',
  ready: 'The download is ready.',
  records: 'Download all records',
  recordsHint: 'Everything stored about them, for a records request',
  recordsName: 'Records of {{name}}',
  review: 'Read the folder “for-review” before handing it over. It may name other children.',
  whoOpened: 'Who opened this record',
});
