import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { Banner, Button, Sheet, Stack, Text } from '@/common/components';
import { useTranslation } from '@/i18n';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { toShownFile } from '@/modules/attachments';
import { ArticleBody } from './markdown/ArticleBody';

type NewerVersionSheetProps = { newerVersion: Article; onReplace: () => void; onClose: () => void };

/** Shows what another editor saved meanwhile, before it is written over. */
export function NewerVersionSheet({ newerVersion, onReplace, onClose }: NewerVersionSheetProps) {
  const { t } = useTranslation(knowledgeStrings);
  return (
    <Sheet
      large
      title={t('editor.theirs')}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={t('editor.replace')} onPress={onReplace} />
          <Button variant="tinted" label={t('editor.keep')} onPress={onClose} />
        </>
      }
    >
      <Stack>
        <Banner message={t('editor.conflict')} />
        <Text variant="heading">{newerVersion.title}</Text>
        <ArticleBody source={newerVersion.bodyMarkdown} files={newerVersion.attachments.map(toShownFile)} />
      </Stack>
    </Sheet>
  );
}
