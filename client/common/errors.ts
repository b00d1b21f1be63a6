import { ApiError, OfflineError, UnconfirmedError } from '@/common/api/errors';
import { StorageFullError } from '@/common/storage/room';
import { commonStrings } from '@/i18n/en/common';

/** A sentence for the user about any failure. */
export function errorMessage(error: unknown): string {
  if (error instanceof UnconfirmedError) return commonStrings.t('error.unconfirmed');
  if (error instanceof OfflineError) return commonStrings.t('error.offline');
  if (error instanceof StorageFullError) return commonStrings.t('error.storageFull');
  if (!(error instanceof ApiError)) return commonStrings.t('error.unknown');
  return error.message || commonStrings.t('error.unknown');
}
