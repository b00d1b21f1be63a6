import { EDITS_REPORTS, READS_REPORTS } from '@schooldesk/contract/reports/rules';
import contentDisposition from 'content-disposition';
import { CSV_TYPE, toCsv } from '../../platform/csv';
import { read, type UserCall, write } from '../../platform/http/routes';
import { runReport } from './run';
import { addReport, deleteReport, editReport, listReports, readReport } from './service';

const runSaved = async (call: UserCall<'POST /reports/:id/run' | 'GET /reports/:id/result'>) =>
  runReport(call, (await readReport(call, call.params.id)).definition);

export const reportRoutes = [
  read('GET /reports', READS_REPORTS, (call) => listReports(call, call.query)),
  read('GET /reports/:id', READS_REPORTS, (call) => readReport(call, call.params.id)),
  write('POST /reports', EDITS_REPORTS, { apply: (change, { body }) => addReport(change, body), answer: readReport }),
  write('PUT /reports/:id', EDITS_REPORTS, {
    edits: { stored: (call) => readReport(call, call.params.id) },
    apply: (change, { params, body }) => editReport(change, params.id, body),
    answer: readReport,
  }),
  write('DELETE /reports/:id', EDITS_REPORTS, { apply: (change, { params }) => deleteReport(change, params.id) }),

  read('POST /reports/:id/run', READS_REPORTS, runSaved),
  read('GET /reports/:id/result', READS_REPORTS, runSaved),

  read('GET /reports/:id/csv', READS_REPORTS, async (call) => {
    const { name, definition } = await readReport(call, call.params.id);
    const { columns, rows } = await runReport(call, definition);
    return call.reply
      .type(CSV_TYPE)
      .header('content-disposition', contentDisposition(`${name}.csv`))
      .send(toCsv(columns, rows));
  }),
];
