import type { SessionSummary } from '@schooldesk/contract/auth/schemas';
import { partition } from 'es-toolkit/array';
import { Button, Card, IconButton, ListItem, Pill, QueryState, Section, toast } from '@/common/components';
import { formatAgo, formatDateTime } from '@/common/dates';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { authStrings } from '@/i18n/en/auth';
import { useEndOtherSessions, useEndSession, useSessions } from '../services/api';

const ending = {
  onSuccess: () => toast.success(authStrings.t('sessions.ended')),
  onError: toastFailure,
};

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
  const sessions = useSessions();
  const endOne = useEndSession(ending);
  const endOthers = useEndOtherSessions(ending);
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
