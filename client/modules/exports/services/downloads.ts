import type { Sent } from '@schooldesk/contract/endpoints';
import { downloadCsv, downloadFile } from '@/common/api/download';
import { toast } from '@/common/components';
import { toCalendarDate } from '@/common/dates';
import { toastFailure } from '@/common/toastFailure';
import { exportStrings } from '@/i18n/en/exports';

export type ListName = 'tickets' | 'requests' | 'assets' | 'audit';
export type ListQuery<List extends ListName> = Sent<`GET /exports/${List}`, 'query'>;

/** A menu has closed by now, so toasts say how it goes. */
async function announced(download: Promise<void>, done = exportStrings.t('ready')): Promise<void> {
  toast.info(exportStrings.t('preparing'));
  await download.then(() => toast.success(done), toastFailure);
}

export const saveList = <List extends ListName>(list: List, query: ListQuery<List>) =>
  announced(downloadCsv(`GET /exports/${list}`, `${list}-${toCalendarDate()}`, { query }));

export function saveRecords({ id, name }: { id: string; name: string }) {
  const file = { name: `${exportStrings.t('recordsName', { name })}.zip`, mimeType: 'application/zip' };
  return announced(downloadFile('GET /people/:id/export', file, { params: { id } }), exportStrings.t('review'));
}
