import { setupInput } from '@schooldesk/contract/workspaces/inputs';
import { getCalendars } from 'expo-localization';
import { submitWith, useSchemaForm } from '@/common/forms';
import { ownHost } from '@/modules/workspaces/services/config';
import { setUpWorkspace } from '../services/links';
import { enterWith } from '../services/signIn';

/** Suggests the page's host, except localhost or an IP address, which make poor workspace addresses. */
function suggestedAddress(): string {
  const host = ownHost() ?? '';
  return /^(localhost|[\d.]+)$/.test(host) ? '' : host;
}

export function useSetupForm(token: string) {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const form = useSchemaForm(setupInput, {
    displayName: '',
    address: suggestedAddress(),
    timeZone,
    name: '',
    email: '',
    password: '',
  });
  const submit = submitWith(form, async (values) => enterWith(await setUpWorkspace(token, values)));
  return { form, submit, timeZone };
}
