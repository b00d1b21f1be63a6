import { newCommentInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { compact, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { Button, Card, Chip, Inline, Section, Text, TextField } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { useAccount } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { Gallery } from '@/modules/attachments';
import { useDraft } from '@/sync';
import { addresseesOf, commentItem, conversationOf, useUnsentComments } from '../services/comments';
import { Comment } from './Comment';

function Composer({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { user } = useAccount();
  const draft = useDraft<{ body: string; ticketId?: string | null }>(`comment:${request.id}`, { body: '' });
  const { open, likely } = request.requesterId === user.id ? addresseesOf(request) : { open: [], likely: undefined };
  // The first letter settles whom it is for, so that a reply which arrives meanwhile cannot redirect it.
  const { ticketId = likely?.id ?? null } = draft.value;
  const ticket = request.tickets.find(({ id }) => id === ticketId);
  const label = ticket ? t('comments.replyTo', { queue: ticket.queueName }) : t('comments.add');
  const addressees = uniqBy(compact([...open, ticket]), ({ id }) => id);
  const [problem, setProblem] = useState<string>();

  async function send() {
    const { data, error } = newCommentInput.safeParse(draft.value);
    setProblem(error?.issues[0]?.message);
    if (!data) return;
    await draft
      .send(commentItem(request, { id: draft.id, body: data.body, ticketId }))
      .catch((failure: unknown) => setProblem(errorMessage(failure)));
  }

  function edit(body: string) {
    draft.set({ body, ticketId: body ? ticketId : undefined });
    setProblem(undefined);
  }

  return (
    <>
      <TextField
        bare
        multiline
        lines={draft.dirty ? 3 : 1}
        label={label}
        placeholder={request.canDecide ? t('comments.ask', { name: request.requesterName }) : label}
        value={draft.value.body}
        error={problem}
        onChangeText={edit}
      />
      {draft.dirty && addressees.length > 0 && (
        <Inline wrap role="radiogroup" aria-label={t('comments.to')}>
          <Text variant="caption" color="secondary">
            {t('comments.to')}
          </Text>
          {[...addressees, { id: null, queueName: t('comments.everyone') }].map(({ id, queueName }) => (
            <Chip
              key={id}
              role="radio"
              label={queueName}
              selected={id === ticketId}
              onPress={() => draft.set({ ticketId: id })}
            />
          ))}
        </Inline>
      )}
      {draft.dirty && <Button compact label={t('comments.send')} style={styles.send} onPress={send} />}
    </>
  );
}

export function Comments({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const { user } = useAccount();
  const pending = useUnsentComments(request);
  return (
    <Card>
      <Section title={t('comments.title')}>
        {conversationOf(request).map(({ id, authorName, body, ticket, ...times }) => (
          <Comment
            key={id}
            author={authorName}
            when={joinWithDots(ticket?.queueName, formatWritten(times))}
            body={body}
          >
            {ticket && <Gallery parentId={ticket.id} messageId={id} attachments={ticket.attachments} />}
          </Comment>
        ))}
        {pending.map(({ id, body, hold }) => (
          <Comment key={id} author={user.name} when={t(hold ? 'comments.held' : 'status.unsent')} body={body.body} />
        ))}
        <Composer request={request} />
      </Section>
    </Card>
  );
}

const useStyles = makeStyles(() => ({ send: { alignSelf: 'flex-end' } }));
