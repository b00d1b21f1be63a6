import { newCommentInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Button, Card, Section, TextField } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { useDraft } from '@/sync';
import { commentItem, useUnsentComments } from '../services/comments';
import { Comment } from './Comment';

function Composer({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const draft = useDraft(`comment:${request.id}`, { body: '' });
  const [problem, setProblem] = useState<string>();

  async function send() {
    const { data, error } = newCommentInput.safeParse(draft.value);
    setProblem(error?.issues[0]?.message);
    if (!data) return;
    await draft
      .send(commentItem(request, { id: draft.id, body: data.body }))
      .catch((failure: unknown) => setProblem(errorMessage(failure)));
  }

  function edit(body: string) {
    draft.set({ body });
    setProblem(undefined);
  }

  return (
    <>
      <TextField
        bare
        multiline
        lines={draft.dirty ? 3 : 1}
        label={t('comments.add')}
        placeholder={t('comments.add')}
        value={draft.value.body}
        error={problem}
        onChangeText={edit}
      />
      {draft.dirty && <Button compact label={t('comments.send')} style={styles.send} onPress={send} />}
    </>
  );
}

export function Comments({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const { user } = useAccount();
  const { comments } = request;
  const pending = useUnsentComments(request);
  return (
    <Card>
      <Section title={t('comments.title')}>
        {comments.map(({ id, authorName, body, ...times }) => (
          <Comment key={id} author={authorName} when={formatWritten(times)} body={body} />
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
