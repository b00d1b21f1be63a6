import { defineStrings } from '@/i18n';

export const t = defineStrings('imports', {
  title: 'Import and export',
  menuHint: 'Assets and people, from a spreadsheet',
  subject: { assets: 'Assets', people: 'People' },
  source: {
    assets:
      'Your own list, or an export from Google Admin, Intune or Snipe-IT. It needs a column of asset tags or serial numbers.',
    people:
      'Your own list, or an export from Google Admin or OneRoster. It needs names, and IDs or email addresses. Importing lets nobody sign in.',
  },
  limits: 'CSV, TSV or xlsx, up to {{rows}} rows. You see a preview before anything is saved.',
  choose: 'Choose a file',
  chooseAnother: 'Choose another file',
  file: 'Import a file',
  roles: 'Add roles.csv',
  rolesChosen: 'Roles from {{name}}',
  kind: 'Who is in this file?',
  kindHint: 'Used where a row does not say.',
  kindNeeded:
    'This file does not say who is staff and who is a student. Choose below, or add the roles.csv that came with a OneRoster export.',
  kinds: { staff: 'Staff', student: 'Students' },
  stage: {
    sending: 'Sending the file',
    reading: 'Reading the file',
    checking: 'Checking {{total}} rows',
    saving: 'Saving {{done}} of {{total}} rows',
  },
  lost: 'The connection was lost. The file is saved whole or not at all, and importing it again is safe.',
  proxyLimit:
    'This file is larger than the proxy in front of the server allows. Split it, or import it from the command line.',
  preview: 'Preview',
  result: 'Result',
  verdict: {
    wrong_one: '{{count}} row is wrong, so nothing is saved. Correct it and choose the file again.',
    wrong_other: '{{count}} rows are wrong, so nothing is saved. Correct them and choose the file again.',
    same: 'Everything in this file is here already.',
    ready: 'Nothing is saved yet. Check the preview, then import.',
    done: 'Imported: {{added}} added, {{changed}} changed.',
  },
  apply_one: 'Import {{count}} row',
  apply_other: 'Import {{count}} rows',
  openLookup: 'Open Lookup',
  outcome: {
    added: 'Added',
    changed: 'Changed',
    unchanged: 'Unchanged',
    skipped: 'Skipped',
    wrong: 'Wrong',
    warned: 'Warnings',
  },
  counted: '{{label}} {{total}}',
  unread: 'Not read',
  line: 'Line {{line}}',
  firstRows: 'The first {{shown}} of {{total}} are shown.',
  showRows: 'Show more',
  columns: 'Columns',
  columnsHint: 'Each field, and the heading in your file that feeds it.',
  ignored: 'Not used: {{headings}}',
  accents: 'Accented letters',
  accentsHint: 'If these look wrong, save the file as “CSV UTF-8” and choose it again.',
  export: { assets: 'Export assets', people: 'Export people', hint: 'A CSV file that you can edit and import again' },
});
