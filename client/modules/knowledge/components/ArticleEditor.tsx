import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Button, Card, Screen, Stack, Tabs, Text, toast } from '@/common/components';
import { FormError, submitWith, TextControl, ToggleControl } from '@/common/forms';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { markdownSourceOf, type ShownFile, toShownFile } from '@/modules/attachments';
import { useArticleForm } from '../hooks/useArticleForm';
import { EditorFiles } from './EditorFiles';
import { ArticleBody } from './markdown/ArticleBody';
import { NewerVersionSheet } from './NewerVersionSheet';

const TABS = (['write', 'preview'] as const).map((value) => ({ value, label: knowledgeStrings.t(`editor.${value}`) }));
const PREVIEW_PAUSE_MS = 250;

function Preview({ source, files }: { source: string; files: ShownFile[] }) {
  const { t } = useTranslation(knowledgeStrings);
  const settled = useAfterPause(source, PREVIEW_PAUSE_MS);
  return (
    <Card testID="preview">
      {settled.trim() ? (
        <ArticleBody source={settled} files={files} />
      ) : (
        <Text color="secondary">{t('editor.blank')}</Text>
      )}
    </Card>
  );
}

export function ArticleEditor({ article, deleted }: { article?: Article; deleted?: boolean }) {
  const { t } = useTranslation(knowledgeStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const [tab, setTab] = useState<'write' | 'preview'>('write');
  const editor = useArticleForm(article);
  const { form, attach, removedFileIds, save, newerVersion, allowLeaving, restored, deviceFull } = editor;
  const { control, formState } = form;
  const saved = article?.attachments;
  const files = useMemo(
    () => [...(saved ?? []).filter(({ id }) => !removedFileIds.includes(id)).map(toShownFile), ...attach.files],
    [saved, removedFileIds, attach.files],
  );
  const source = useWatch({ control, name: 'bodyMarkdown' });
  const [cursor, setCursor] = useState<number>();

  const saveAndLeave = submitWith(form, async (values) => {
    const { id } = (await save(values)) ?? {};
    if (!id) return;
    allowLeaving();
    toast.success(t('editor.saved'));
    if (article) navigation.goBack();
    else navigation.replace('Article', { id });
  });
  const submit = () => {
    // Any complaint is shown at its field.
    setTab('write');
    saveAndLeave();
  };
  const insert = ({ id: fileId, name }: ShownFile) => {
    const at = cursor ?? source.length;
    const picture = `\n\n![${name.replace(/[[\]\\`<]/g, '')}](${markdownSourceOf(fileId)})\n\n`;
    form.setValue('bodyMarkdown', source.slice(0, at) + picture + source.slice(at));
    setCursor(at + picture.length);
  };

  const saveButton = (
    <Button compact={wide} label={common('save')} busy={formState.isSubmitting || attach.busy} onPress={submit} />
  );
  const previewing = !wide && tab === 'preview';
  return (
    <Screen
      title={t(article ? 'edit' : 'new')}
      toolbar={
        <>
          {!wide && <Tabs tabs={TABS} value={tab} onChange={setTab} />}
          <FormError control={control} />
        </>
      }
      actions={wide && saveButton}
      footer={!wide && saveButton}
    >
      {deleted && <Banner tone="red" message={t('editor.deleted')} />}
      {deviceFull && <Banner message={t('editor.deviceFull')} />}
      {restored && <Banner tone="indigo" message={t('editor.restored')} />}
      <View style={styles.columns}>
        <Stack grow gap="sm" style={previewing && styles.hidden}>
          <TextControl control={control} name="title" label={t('editor.title')} autoComplete="off" />
          <TextControl
            multiline
            lines={wide ? 14 : 8}
            control={control}
            name="bodyMarkdown"
            label={t('editor.body')}
            hint={t('editor.bodyHint')}
            onSelectionChange={({ nativeEvent }) => setCursor(nativeEvent.selection.end)}
          />
          <TextControl
            optional
            control={control}
            name="tags"
            label={t('editor.tags')}
            hint={t('editor.tagsHint')}
            autoCapitalize="none"
          />
          <ToggleControl
            control={control}
            name="published"
            label={t('editor.published')}
            hint={t('editor.publishedHint')}
          />
          <EditorFiles attach={attach} files={files} onInsert={insert} onRemoveSaved={editor.removeFile} />
        </Stack>
        {(wide || previewing) && (
          <Stack grow gap="xs">
            {wide && <Text variant="label">{t('editor.preview')}</Text>}
            <Preview source={source} files={files} />
          </Stack>
        )}
      </View>
      {newerVersion && (
        <NewerVersionSheet newerVersion={newerVersion} onReplace={submit} onClose={editor.dismissNewerVersion} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', gap: space.xl },
  hidden: { display: 'none' },
}));
