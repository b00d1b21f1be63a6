import type { TextFieldProps } from '@/common/components/TextField';
import { TextControl } from '@/common/forms';
import type { NewTicketState } from '../../hooks/useNewTicket';

type DraftTextProps = TextFieldProps & { ticket: NewTicketState; name: 'subject' | 'description' | 'location' };

/** A text field that writes to the draft and shows the form's complaint. */
export function DraftText({ ticket: { form, body, draft }, name, ...look }: DraftTextProps) {
  return (
    <TextControl
      control={form.control}
      name={name}
      value={body[name]}
      onChangeText={(text) => draft.set({ [name]: text })}
      {...look}
    />
  );
}
