import { personFieldsInput } from '@schooldesk/contract/people/inputs';
import { visibleKinds } from '@schooldesk/contract/people/rules';
import type { PersonDetail } from '@schooldesk/contract/people/schemas';
import { ADMINS } from '@schooldesk/contract/users/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, confirm, QueryState, Screen, Stack, toast } from '@/common/components';
import {
  FormError,
  SelectControl,
  submitWith,
  TextControl,
  ToggleControl,
  useDiscardGuard,
  useEditForm,
} from '@/common/forms';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { peopleStrings } from '@/i18n/en/people';
import { Note } from '@/modules/lookup/components/PagedSection';
import { useViewer } from '@/modules/lookup/hooks/useLookup';
import { SchoolControl } from '@/modules/schools/components/SchoolControl';
import { useCreatePerson, usePerson, useUpdatePerson } from '../services/api';

const BLANK = {
  name: '',
  email: null,
  externalId: '',
  role: null,
  department: null,
  schoolId: null,
  location: null,
  active: true,
};
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false } as const;

export function PersonForm({ person }: { person?: PersonDetail }) {
  const { t } = useTranslation(peopleStrings);
  const { t: common } = useTranslation(commonStrings);
  const navigation = useAppNavigation();
  const kinds = visibleKinds(useViewer());
  const [opened] = useState(person);
  const { form, save } = useEditForm(personFieldsInput, opened ?? { ...BLANK, kind: kinds[0] });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const setsSchool = useAllows(ADMINS) || kind === 'student';
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const create = useCreatePerson();
  const patch = useUpdatePerson();

  const mayCorrect = opened?.kind === 'staff' && kinds.includes('student') && !opened.account;

  const submit = submitWith(form, async (body) => {
    const question = { title: t('correct.title', { name: body.name }), message: t('correct.message') };
    const isCorrection = opened && body.kind !== opened.kind;
    if (isCorrection && !(await confirm({ ...question, confirmLabel: t('correct.action'), danger: true }))) return;
    const { id } = await save(body, { id: opened?.id, create, patch });
    allowLeaving();
    toast.success(t('saved'));
    if (opened) navigation.goBack();
    else navigation.replace('Person', { id });
  });

  return (
    <Screen
      readable
      title={t(opened ? 'edit' : 'new')}
      footer={<Button label={common('save')} busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <FormError control={control} />
      <Stack gap="xs">
        <TextControl control={control} name="name" label={t('name')} autoCapitalize="words" />
        {(!opened || mayCorrect) && (
          <SelectControl
            control={control}
            name="kind"
            label={t('kind')}
            hint={opened && t('correct.hint')}
            options={kinds.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          />
        )}
        <TextControl control={control} name="externalId" label={t('id')} optional {...AS_TYPED} />
        <TextControl
          control={control}
          name="email"
          label={t('email')}
          optional
          emptyAs={null}
          inputMode="email"
          {...AS_TYPED}
        />
        <TextControl control={control} name="role" label={t('role')} optional emptyAs={null} />
        <TextControl control={control} name="department" label={t('department')} optional emptyAs={null} />
        {setsSchool && <SchoolControl control={control} name="schoolId" optional />}
        <TextControl control={control} name="location" label={t('location')} optional emptyAs={null} />
        {opened ? (
          <ToggleControl control={control} name="active" label={t('active')} hint={t('activeHint')} />
        ) : (
          <Note>{t('noSignIn')}</Note>
        )}
      </Stack>
    </Screen>
  );
}

export function EditPersonScreen() {
  const { t } = useTranslation(peopleStrings);
  const query = usePerson(useParams<'EditPerson'>().id);
  if (query.data) return <PersonForm person={query.data} />;
  return (
    <Screen readable title={t('edit')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
