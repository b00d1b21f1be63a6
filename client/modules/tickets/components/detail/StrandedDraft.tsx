import { Button } from '@/common/components';
import { copyText } from '@/common/device/clipboard';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { useSaveKeptFile } from '@/sync';
import { useMessageDraft } from '../../hooks/detail/useSending';

/** Gives the user their draft's text and files back when the ticket has closed or is no longer visible to them. */
export function StrandedDraft({ ticketId }: { ticketId: string }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { value, files } = useMessageDraft(ticketId);
  const save = useSaveKeptFile();
  const saveAll = async () => {
    for (const file of files) await save(file);
  };
  return (
    <>
      {value.body ? (
        <Button variant="tinted" icon="copy-outline" label={t('copyDraft')} onPress={() => copyText(value.body)} />
      ) : null}
      {files.length > 0 && (
        <Button
          variant="tinted"
          icon="download-outline"
          label={t('saveDraftFiles', { count: files.length })}
          onPress={saveAll}
        />
      )}
    </>
  );
}
