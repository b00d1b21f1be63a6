import { newCommentInput } from '@schooldesk/contract/requests/inputs';
import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { useState } from 'react';
import { View } from 'react-native';
import { Avatar, Banner, Button, Card, Inline, Section, Text, TextField } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { useAppNavigation } from '@/common/navigation';
import { useAccount } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { t } from '@/i18n/en/requests';
import { useDraft, useParked, usePending } from '@/sync';
import { linkTo, nameOf } from '../looks';

const ENDPOINT = 'POST /requests/:id/comments';

function Comment({ author, when, body }: { author: string; when: string; body: string }) {
  const styles = useStyles();
  return (
    <View style={styles.comment} testID="request-comment">
      <Inline>
        <Avatar name={author} />
        <Text variant="label" weight="semibold" numberOfLines={1} style={styles.author}>
          {author}
        </Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
      </Inline>
      <Text selectable>{body}</Text>
    </View>
  );
}

function Composer({ request: { id, type } }: { request: RequestDetail }) {
  const styles = useStyles();
  const draft = useDraft(`comment:${id}`, { body: '' });
  const [problem, setProblem] = useState<string>();

  async function send() {
    const { data, error } = newCommentInput.safeParse(draft.value);
    setProblem(error?.issues[0]?.message);
    if (!data) return;
    const { body } = data;
    const described = { label: t('comments.on', { request: nameOf(type) }), text: body, link: linkTo(id) };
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
        onChangeText={(body) => draft.set({ body })}
      />
      {draft.dirty && <Button compact label={t('comments.send')} style={styles.send} onPress={send} />}
    </>
  );
}

export function Comments({ request }: { request: RequestDetail }) {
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

const useStyles = makeStyles(({ colors, space, radius }) => ({
  comment: { gap: space.xs, padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
  author: { flex: 1 },
  send: { alignSelf: 'flex-end' },
}));
