import { ssoSettingsInput } from '@schooldesk/contract/sso/inputs';
import { type PresetName, PRESETS } from '@schooldesk/contract/sso/presets';
import { endsSessions, isSameClient } from '@schooldesk/contract/sso/rules';
import type { SsoCheck, SsoSettings } from '@schooldesk/contract/sso/schemas';
import { omit } from 'es-toolkit/object';
import { useState } from 'react';
import { confirm, toast } from '@/common/components';
import { submitWith, useDiscardGuard, useEditForm } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ssoStrings } from '@/i18n/en/sso';
import { testSsoSettings, useSaveSsoSettings } from '../services/api';

const fieldsOf = (settings: SsoSettings) => ({
  ...omit(settings, ['hasSecret', 'redirectUri', 'launchUrl', 'lastFailure']),
  clientSecret: '',
});

export function useSettingsForm(saved: SsoSettings) {
  const { t } = useTranslation(ssoStrings);
  const { t: common } = useTranslation(commonStrings);
  const put = useSaveSsoSettings();
  const { form, edit } = useEditForm(ssoSettingsInput, fieldsOf(saved));
  const [checks, setChecks] = useState<SsoCheck[]>();
  const [testing, setTesting] = useState(false);
  useDiscardGuard(form.formState.isDirty);

  const save = submitWith(form, async (body) => {
    const losesLinks = saved.hasSecret && !isSameClient(saved, body);
    if (losesLinks || endsSessions(saved, body)) {
      const message = t(losesLinks ? 'signsOut.links' : 'signsOut.sessions');
      if (!(await confirm({ title: t('signsOut.title'), message, confirmLabel: common('save') }))) return;
    }
    form.reset(fieldsOf(await edit(body, ({ whole }) => put.mutateAsync({ body: whole }))));
    toast.success(t('saved'));
  });

  const test = submitWith(form, async (body) => {
    setTesting(true);
    const asked = testSsoSettings(body);
    setChecks((await asked.finally(() => setTesting(false))).checks);
  });

  const current = form.watch();
  /** Fills in what differs between the two presets, so that an issuer or scopes typed in are not wiped for nothing. */
  function applyPreset(preset: PresetName) {
    const [from, to] = [PRESETS[current.preset], PRESETS[preset]];
    for (const field of Object.keys(to) as (keyof typeof to)[]) {
      if (to[field] !== from[field]) form.setValue(field, to[field], { shouldDirty: true });
    }
  }

  const saving = form.formState.isSubmitting && !testing;
  return {
    control: form.control,
    current,
    applyPreset,
    save,
    saving,
    test,
    testing,
    checks,
    closeChecks: () => setChecks(undefined),
  };
}

export type SettingsForm = ReturnType<typeof useSettingsForm>;
