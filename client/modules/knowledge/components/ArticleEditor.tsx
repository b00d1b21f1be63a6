import type { Attachment } from '@schooldesk/contract/attachments/schemas';
import type { Article } from '@schooldesk/contract/knowledge/schemas';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Banner, Button, Card, Screen, Section, Stack, Tabs, Text, toast } from '@/common/components';
import { FormError, submitWith, TextControl, ToggleControl } from '@/common/forms';
import { useAppNavigation } from '@/common/navigation';
import { makeStyles, useLayout } from '@/common/theme';
import { useAfterPause } from '@/common/useAfterPause';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { knowledgeStrings } from '@/i18n/en/knowledge';
import { FileList, markdownSourceOf } from '@/modules/attachments';
import { useArticleForm } from '../hooks/useArticleForm';
import { useArticle } from '../services/api';
import { ArticleBody } from './markdown/ArticleBody';
import { NewerVersionSheet } from './NewerVersionSheet';

const TABS = (['write', 'preview'] as const).map((value) => ({ value, label: knowledgeStrings.t(`editor.${value}`) }));
const NO_FILES: Attachment[] = [];
const PREVIEW_PAUSE_MS = 250;

function Preview({ source, attachments }: { source: string; attachments: Attachment[] }) {
  const { t } = useTranslation(knowledgeStrings);
  const settled = useAfterPause(source, PREVIEW_PAUSE_MS);
  return (
    <Card testID="preview">
      {settled.trim() ? (
        <ArticleBody source={settled} attachments={attachments} />
      ) : (
        <Text color="secondary">{t('editor.blank')}</Text>
      )}
    </Card>
  );
}

export function ArticleEditor({ article }: { article?: Article }) {
  const { t } = useTranslation(knowledgeStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { wide } = useLayout();
  const [tab, setTab] = useState<'write' | 'preview'>('write');
  const { form, id, save, newerVersion, dismissNewerVersion, allowLeaving, restored, deviceFull } =
    useArticleForm(article);
  const { control, formState } = form;
  const attachments = useArticle(id).data?.attachments ?? NO_FILES;
  const source = useWatch({ control, name: 'bodyMarkdown' });
  const [cursor, setCursor] = useState<number>();

  const saveAndLeave = submitWith(form, async (values) => {
    const saved = await save(values);
    if (!saved) return;
    allowLeaving();
    toast.success(t('editor.saved'));
    if (article) navigation.goBack();
    else navigation.replace('Article', { id: saved.id });
  });
  const submit = () => {
    // Any complaint is shown at its field.
    setTab('write');
    saveAndLeave();
  };
  const saveDraft = submitWith(form, (values) => save({ ...values, published: false }));
  const insert = ({ id: fileId, fileName }: Attachment) => {
    const at = cursor ?? source.length;
    const picture = `\n\n![${fileName.replace(/[[\]\\`<]/g, '')}](${markdownSourceOf(fileId)})\n\n`;
    form.setValue('bodyMarkdown', source.slice(0, at) + picture + source.slice(at));
    setCursor(at + picture.length);
  };
  const insertButton = (file: Attachment) =>
    file.width && (
      <Button
        compact
        variant="text"
        label={t('editor.insert')}
        aria-label={t('editor.insertNamed', { name: file.fileName })}
        onPress={() => insert(file)}
      />
    );

  const saveButton = <Button compact={wide} label={common('save')} busy={formState.isSubmitting} onPress={submit} />;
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
          <Section title={t('editor.pictures')} style={styles.files}>
            {id ? (
              <FileList
                compact
                moderates
                parentType="article"
                parentId={id}
                attachments={attachments}
                link={`/knowledge/${id}`}
                renderAction={insertButton}
              />
            ) : (
              <Button variant="tinted" icon="image-outline" label={t('editor.saveToAttach')} onPress={saveDraft} />
            )}
          </Section>
        </Stack>
        {(wide || previewing) && (
          <Stack grow gap="xs">
            {wide && <Text variant="label">{t('editor.preview')}</Text>}
            <Preview source={source} attachments={attachments} />
          </Stack>
        )}
      </View>
      {newerVersion && (
        <NewerVersionSheet newerVersion={newerVersion} onReplace={submit} onClose={dismissNewerVersion} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  columns: { flexDirection: 'row', gap: space.xl },
  hidden: { display: 'none' },
  files: { marginTop: space.lg },
}));
