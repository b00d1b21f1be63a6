import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { type Ref, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';
import { Button, Inline, Sheet, Stack } from '@/common/components';
import { focusesSearchOnOpen } from '@/common/components/platform';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useLatestCallback } from '@/common/useLatestCallback';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { type Attach, AttachButtons, DraftFiles } from '@/modules/attachments';
import { OutcomeSheet } from '@/modules/requests/components/OutcomeSheet';
import { type MessageDraft, useSending } from '../../hooks/detail/useSending';
import { useSavedReplies } from '../../services/api';
import { readersOf } from '../../services/detail/audience';
import type { Chord } from '../../services/detail/platform';
import { TICKET_KEYS } from '../../services/keyMap';
import type { ShownDetail } from '../../services/overlay';
import { Mentions } from '../followers/Mentions';
import { AudienceChips } from '../duplicates/AudienceChips';
import { SavedReplyPicker } from '../SavedReplyPicker';
import { ComposerModes } from './ComposerModes';
import { Message } from './Message';
import { MessageInput } from './MessageInput';
import { SendButton } from './SendButton';

/** Sent by the reply and note keys. Each press makes a new object, so that a repeated press focuses again. */
export type FocusRequest = { internal: boolean };

export type ComposerHandle = { send: () => void; pickSavedReply: () => void };

export interface ComposerProps {
  ticket: ShownDetail;
  focusRequest: FocusRequest | null;
  hintsKeys?: boolean;
  ref: Ref<ComposerHandle>;
}

export function Composer({
  ticket,
  draft,
  attach,
  focusRequest,
  hintsKeys,
  ref,
}: ComposerProps & { draft: MessageDraft; attach: Attach }) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [picking, setPicking] = useState(false);
  const sending = useSending(ticket, draft, attach);
  const { question, arrived, audience, send } = sending;
  const { body, internal } = draft.value;
  const { canWork } = ticket;
  const shared = !internal && audience === 'all';
  const hasSavedReplies = useAllows(WORKS_TICKETS) && canWork;
  // Read ahead, so that they are on the device before the connection goes.
  useSavedReplies();

  // Only the Reply chip turns a half-written note into a reply, so that a key cannot make it public by accident.
  const keepsNote = internal && (body !== '' || draft.files.length > 0 || attach.busy);
  const focusInput = useEffectEvent((request: FocusRequest) => {
    if (canWork && !keepsNote) draft.set({ internal: request.internal });
    input.current?.focus();
  });
  useLayoutEffect(() => {
    if (focusRequest) focusInput(focusRequest);
  }, [focusRequest]);
  useImperativeHandle(ref, () => ({ send: () => void send(), pickSavedReply: () => setPicking(hasSavedReplies) }));

  const onChord = (chord: Chord) => {
    if (chord === 'leave') input.current?.blur();
    else void send(chord === 'sendAndResolve' ? 'resolved' : undefined);
  };
  const insert = (text: string) => {
    sending.write(body.trim() ? `${body.trimEnd()}\n\n${text}` : text);
    // The picker holds the focus until it has closed. A phone keeps its keyboard down, since Send is the likely next tap.
    if (focusesSearchOnOpen) setTimeout(() => input.current?.focus());
  };
  const complete = (note: string) => {
    sending.write(note);
    input.current?.focus();
  };
  const chooseMode = useLatestCallback((note: boolean) => {
    draft.set({ internal: note });
    if (focusesSearchOnOpen) input.current?.focus();
  });
  const showSavedReplies = useLatestCallback(() => setPicking(true));

  return (
    <Stack gap="sm" style={styles.composer}>
      {(canWork || internal) && (
        <ComposerModes
          internal={internal}
          onChoose={chooseMode}
          onSavedReplies={hasSavedReplies ? showSavedReplies : undefined}
        />
      )}
      {audience && !internal && (
        <AudienceChips
          ticket={ticket}
          audience={audience}
          hasFiles={draft.files.length > 0}
          onChoose={(chosen) => draft.set({ audience: chosen })}
        />
      )}
      <MessageInput
        ref={input}
        label={
          shared
            ? duplicateStrings.t('audience.input')
            : t(
                internal
                  ? 'composer.noteLabel'
                  : canWork
                    ? `composer.replyTo.${readersOf(ticket)}`
                    : 'composer.askerLabel',
              )
        }
        value={body}
        internal={internal}
        shortcut={hintsKeys ? TICKET_KEYS[internal ? 'note' : 'reply'] : undefined}
        error={sending.error}
        onChangeText={sending.write}
        onChord={onChord}
      />
      {internal && body.includes('@') && <Mentions ticket={ticket} note={body} onComplete={complete} />}
      <DraftFiles attach={attach} />
      <Inline spread>
        <View style={styles.attach}>
          <AttachButtons attach={attach} />
        </View>
        <SendButton internal={internal} shared={shared} status={ticket.status} moves={sending.moves} onSend={send} />
      </Inline>

      {picking && (
        <SavedReplyPicker
          requesterName={audience ? undefined : ticket.requesterName}
          onPick={insert}
          onClose={() => setPicking(false)}
        />
      )}
      {question?.about === 'arrived' && (
        <Sheet
          testID="arrived"
          title={t('composer.arrived', { count: arrived.length })}
          onClose={sending.dismissQuestion}
          footer={
            <>
              <Button label={t('composer.sendAnyway')} onPress={() => sending.answerArrived(true)} />
              <Button variant="tinted" label={t('composer.keepWriting')} onPress={() => sending.answerArrived(false)} />
            </>
          }
        >
          {arrived.map((message) => (
            <Message key={message.id} testID="arrival" message={message} attachments={ticket.attachments} />
          ))}
        </Sheet>
      )}
      <OutcomeSheet
        ticket={ticket}
        visible={question?.about === 'outcome'}
        onAnswer={(outcome) => sending.store('resolved', outcome)}
        onClose={sending.dismissQuestion}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  composer: { marginBottom: -space.xxs },
  attach: { marginLeft: -space.sm },
}));
