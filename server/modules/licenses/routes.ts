import { EDITS_LICENSES, READS_LICENSES } from '@schooldesk/contract/licenses/rules';
import { read, write } from '../../platform/http/routes';
import { addLicense, editLicense, listLicenses, readLicense, removeLicense } from './service';

export const licenseRoutes = [
  read('GET /licenses', READS_LICENSES, (call) => listLicenses(call, call.query)),
  write('POST /licenses', EDITS_LICENSES, {
    apply: (change, { body }) => addLicense(change, body),
    answer: readLicense,
  }),
  write('PATCH /licenses/:id', EDITS_LICENSES, {
    edits: { stored: (call) => readLicense(call, call.params.id) },
    apply: (change, { params, body }) => editLicense(change, params.id, body),
    answer: readLicense,
  }),
  write('DELETE /licenses/:id', EDITS_LICENSES, { apply: (change, { params }) => removeLicense(change, params.id) }),
];
