import { newCommentInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { Banner, Button, Card, Section, TextField } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { useDraft, useParked, usePending } from '@/sync';
import { requestPath, requestName } from '../looks';
import { Comment } from './Comment';

const ENDPOINT = 'POST /requests/:id/comments';

function Composer({ request: { id, type } }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const draft = useDraft(`comment:${id}`, { body: '' });
  const [problem, setProblem] = useState<string>();

  async function send() {
    const { data, error } = newCommentInput.safeParse(draft.value);
    setProblem(error?.issues[0]?.message);
    if (!data) return;
    const { body } = data;
    const described = { label: t('comments.on', { request: requestName(type) }), text: body, link: requestPath(id) };
    await draft
      .send({
        key: draft.id,
        lane: id,
        topic: 'requests',
        endpoint: ENDPOINT,
        params: { id },
        body: { id: draft.id, body },
        ...described,
      })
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
  const navigation = useAppNavigation();
  const { user } = useAccount();
  const { comments } = request;
  const pending = usePending(ENDPOINT, request.id).filter(({ body }) => !comments.some(({ id }) => id === body.id));
  const refused = useParked(request.id).find(({ endpoint }) => endpoint === ENDPOINT);
  return (
    <Card>
      <Section title={t('comments.title')}>
        {comments.map(({ id, authorName, createdAt, body }) => (
          <Comment key={id} author={authorName} when={formatDateTime(createdAt)} body={body} />
        ))}
        {pending.map(({ id, body }) => (
          <Comment key={id} author={user.name} when={t('status.unsent')} body={body.body} />
        ))}
        {refused && (
          <Banner
            tone="red"
            message={t('notice.refused', { reason: refused.refusal?.detail })}
            action={{ label: t('notice.review'), onPress: () => navigation.navigate('Unsent') }}
          />
        )}
        <Composer request={request} />
      </Section>
    </Card>
  );
}

const useStyles = makeStyles(() => ({ send: { alignSelf: 'flex-end' } }));
