import { userInput } from '@schooldesk/contract/users/inputs';
import type { ManagedUser } from '@schooldesk/contract/users/schemas';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { submitWith, useEditForm } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useInviteUser, useUpdateUser } from '../services/api';

export const EMAIL_OWNERS = ['same', 'other'] as const;

const userForm = userInput.extend({ emailOwner: z.enum(EMAIL_OWNERS).optional() });

/** Without a user, it invites. */
export function useUserForm(opened: ManagedUser | undefined, onSaved: (user: ManagedUser) => void) {
  const { t } = useTranslation(userStrings);
  const { user, workspace } = useAccount();
  const isOwn = user.id === opened?.id;
  const create = useInviteUser();
  const patch = useUpdateUser();
  const { form, save } = useEditForm(
    userForm,
    opened ?? { name: '', email: '', roles: ['requester'], schoolId: null, teamIds: [], queueIds: [] },
  );
  const email = useWatch({ control: form.control, name: 'email' });
  const isHeld = opened && (opened.hasPassword || opened.ssoSubject !== null);
  const asksOwner = isHeld && !isOwn && email.trim().toLowerCase() !== opened.email;

  const submit = submitWith(form, async ({ emailOwner, ...values }) => {
    if (asksOwner && !emailOwner) return form.setError('emailOwner', { message: t('emailOwner.missing') });
    const samePerson = asksOwner ? emailOwner === 'same' : isOwn || undefined;
    // With passwords on, the link that is made next is mailed.
    const sendInvitation = opened ? undefined : !workspace.localSignIn;
    onSaved(await save({ ...values, samePerson, sendInvitation }, { id: opened?.id, create, patch }));
  });

  return { form, submit, asksOwner };
}
