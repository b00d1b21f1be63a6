import type { SessionSummary } from '@schooldesk/contract/auth/schemas';
import { partition } from 'es-toolkit/array';
import { Button, Card, IconButton, ListItem, Pill, QueryState, Section, toast } from '@/common/components';
import { formatAgo, formatDateTime } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { useApiMutation, useApiPages } from '@/sync';

const ending = {
  topic: 'access',
  onSuccess: () => toast.success(authStrings.t('sessions.ended')),
  onError: (error: Error) => toast.error(errorMessage(error)),
} as const;

function describe({ current, method, sharedDevice, createdAt, lastSeenAt }: SessionSummary): string {
  return [
    !current && authStrings.t('sessions.seen', { when: formatAgo(lastSeenAt) }),
    sharedDevice && authStrings.t('sessions.shared'),
    `${authStrings.t(`sessions.${method}`)}, ${authStrings.t('sessions.since', { when: formatDateTime(createdAt) })}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SessionList() {
  const { t } = useTranslation(authStrings);
  const sessions = useApiPages('GET /me/sessions', { topic: 'access', staleTime: 0 });
  const endOne = useApiMutation('DELETE /me/sessions/:id', ending);
  const endOthers = useApiMutation('DELETE /me/sessions', ending);
  const [own, others] = partition(sessions.items ?? [], ({ current }) => current);
  return (
    <Section title={t('sessions.title')}>
      <QueryState query={sessions}>
        {() => (
          <Card flush>
            {[...own, ...others].map((session) => (
              <ListItem
                key={session.id}
                testID="session"
                icon={/iPhone|iOS|Android/.test(session.device) ? 'phone-portrait-outline' : 'laptop-outline'}
                title={session.device}
                subtitle={describe(session)}
                trailing={
                  session.current ? (
                    <Pill tone="green" label={t('sessions.current')} />
                  ) : (
                    <IconButton
                      icon="log-out-outline"
                      color="danger"
                      label={t('sessions.endNamed', { device: session.device })}
                      onPress={() => endOne.mutate({ params: { id: session.id } })}
                    />
                  )
                }
              />
            ))}
            {sessions.hasNextPage && (
              <Button variant="text" label={t('sessions.more')} onPress={() => sessions.fetchNextPage()} />
            )}
          </Card>
        )}
      </QueryState>
      {others.length > 0 && (
        <Button
          variant="danger"
          label={t('sessions.endOthers')}
          busy={endOthers.isPending}
          onPress={() => endOthers.mutate({})}
        />
      )}
    </Section>
  );
}
