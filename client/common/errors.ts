import { ApiError, OfflineError } from '@/common/api/client';
import { StorageFullError } from '@/common/storage/room';
import { t } from '@/i18n/en/common';

/** A sentence for the user about any failure. */
export function errorMessage(error: unknown): string {
  if (error instanceof OfflineError) return t('error.offline');
  if (error instanceof StorageFullError) return t('error.storageFull');
  if (!(error instanceof ApiError)) return t('error.unknown');
  return error.message || t('error.unknown');
}
