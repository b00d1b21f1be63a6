import { assetFieldsInput } from '@schooldesk/contract/assets/inputs';
import { ASSET_STATUSES } from '@schooldesk/contract/assets/rules';
import type { Asset } from '@schooldesk/contract/assets/schemas';
import { useState } from 'react';
import { Button, QueryState, Screen, Stack, toast } from '@/common/components';
import { FormError, SelectControl, submitWith, TextControl, useDiscardGuard, useEditForm } from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { commonStrings } from '@/i18n/en/common';
import { SchoolControl } from '@/modules/schools/components/SchoolControl';
import { useAsset } from '../hooks/useAsset';
import { useCreateAsset, useUpdateAsset } from '../services/api';

const BLANK = {
  tag: '',
  name: '',
  serial: null,
  model: null,
  schoolId: null,
  location: null,
  status: 'in_use',
} as const;
const CODE = { autoCapitalize: 'characters', autoCorrect: false } as const;

export function AssetForm({ asset }: { asset?: Asset }) {
  const { t } = useTranslation(assetStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const [opened] = useState(asset);
  const { form, save } = useEditForm(assetFieldsInput, opened ?? BLANK);
  const { control } = form;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const create = useCreateAsset();
  const patch = useUpdateAsset();

  const submit = submitWith(form, async (body) => {
    const { id } = await save(body, { id: opened?.id, create, patch });
    allowLeaving();
    toast.success(t('saved'));
    if (opened) navigation.goBack();
    else navigation.replace('Asset', { id });
  });

  return (
    <Screen
      readable
      title={t(opened ? 'edit' : 'new')}
      footer={<Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormError control={control} />
      <Stack gap="xs">
        <TextControl control={control} name="tag" label={t('tag')} {...CODE} />
        <TextControl control={control} name="name" label={t('name')} />
        <SelectControl
          control={control}
          name="status"
          label={t('status')}
          options={ASSET_STATUSES.map((value) => ({ value, label: t(`statuses.${value}`) }))}
        />
        <TextControl control={control} name="serial" label={t('serial')} optional emptyAs={null} {...CODE} />
        <TextControl control={control} name="model" label={t('model')} optional emptyAs={null} />
        <SchoolControl control={control} name="schoolId" optional />
        <TextControl control={control} name="location" label={t('location')} optional emptyAs={null} />
      </Stack>
    </Screen>
  );
}

export function EditAssetScreen() {
  const { t } = useTranslation(assetStrings);
  const query = useAsset(useParams<'EditAsset'>().id);
  if (query.data) return <AssetForm asset={query.data} />;
  return (
    <Screen readable title={t('edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
