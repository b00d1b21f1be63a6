import { useMutation } from '@tanstack/react-query';
import { downloadCsv } from '@/common/api/download';
import { toastFailure } from '@/common/toastFailure';
import { mutationHook, useApiPages, useApiQuery } from '@/sync';

export const useReports = () => useApiPages('GET /reports', { save: true });

export const useReport = (id: string) => useApiQuery('GET /reports/:id', { params: { id }, save: true });

/** Opening a report runs it. It does not follow every ticket change, since a run reads whole tables. */
export const useReportResult = (id: string) =>
  useApiQuery('GET /reports/:id/result', { params: { id }, save: true, staleTime: 0 });

export const useCreateReport = mutationHook('POST /reports');
export const useUpdateReport = mutationHook('PUT /reports/:id');
export const useDeleteReport = mutationHook('DELETE /reports/:id');

export const useDownloadReport = () =>
  useMutation({
    mutationFn: ({ id, name }: { id: string; name: string }) =>
      downloadCsv('GET /reports/:id/csv', name, { params: { id } }),
    onError: toastFailure,
  });
