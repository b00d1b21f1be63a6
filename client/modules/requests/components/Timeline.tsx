import type { RequestStatus } from '@schooldesk/contract/requests/rules';
import type { RequestEvent } from '@schooldesk/contract/requests/schemas';
import { View } from 'react-native';
import { Card, Icon, type IconName, Section, Stack, Text } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { makeStyles, type Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import type { ShownDetail } from '../hooks/unsent';

type Mark = { name: IconName; tone: Tone };
type Moment = { words: string; mark: Mark; when?: string; note?: string | null; ahead?: boolean };

const DONE: Mark = { name: 'checkmark-circle', tone: 'green' };
const MARKS: Partial<Record<RequestEvent['kind'], Mark>> = {
  rejected: { name: 'close-circle', tone: 'red' },
  cancelled: { name: 'remove-circle', tone: 'grey' },
  not_carried_out: { name: 'remove-circle', tone: 'grey' },
  reopened: { name: 'refresh-circle', tone: 'amber' },
};
const AHEAD: Partial<Record<RequestStatus, RequestStatus[]>> = {
  submitted: ['in_progress', 'fulfilled'],
  approved: ['fulfilled'],
};

function waitingWords({ unsent, status, waitingFor, ticket, ...request }: ShownDetail): string | undefined {
  if (unsent) return unsent.refusal ? undefined : requestStrings.t('timeline.sending');
  if (waitingFor === 'nobody') return requestStrings.t('timeline.stranded');
  const deciders = {
    team: request.approvingTeamName,
    admins: requestStrings.t('timeline.admins'),
    requester: request.requesterName,
  };
  const workers = status !== 'fulfilled' && (ticket?.assigneeName ?? ticket?.queueName);
  const name = waitingFor ? deciders[waitingFor] : workers;
  return name ? requestStrings.t('timeline.waitingFor', { name }) : undefined;
}

function momentsOf(request: ShownDetail): Moment[] {
  const past = request.timeline.map(({ kind, byName, at, writtenAt, note }) => ({
    words: requestStrings.t(`timeline.${kind === 'approved' && request.selfApproved ? 'selfApproved' : kind}`, {
      name: byName ?? requestStrings.t('timeline.someone'),
    }),
    mark: MARKS[kind] ?? DONE,
    when: formatWritten({ createdAt: at, writtenAt }),
    note,
  }));
  const words = waitingWords(request);
  const present: Moment[] = words
    ? [{ words, mark: { name: 'radio-button-on', tone: 'indigo' }, when: requestStrings.t('timeline.now') }]
    : [];
  const future = (AHEAD[request.status] ?? []).map((status): Moment => ({
    words: requestStrings.t(`status.${status}`),
    mark: { name: 'ellipse-outline', tone: 'grey' },
    ahead: true,
  }));
  return [...past, ...present, ...future];
}

export function Timeline({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  return (
    <Card testID="request-timeline">
      <Section title={t('timeline.title')}>
        <Stack role="list">
          {momentsOf(request).map(({ words, mark, when, note, ahead }, index) => (
            <View key={index} role="listitem" style={styles.moment}>
              <Icon {...mark} label={ahead ? t('timeline.ahead') : undefined} />
              <View style={styles.grows}>
                <View style={styles.line}>
                  <Text
                    variant="label"
                    weight={ahead ? 'regular' : 'semibold'}
                    color={ahead ? 'secondary' : 'text'}
                    style={styles.words}
                  >
                    {words}
                  </Text>
                  <Text variant="caption" color="secondary">
                    {when}
                  </Text>
                </View>
                {note ? (
                  <Text selectable variant="bodySmall" color="secondary">
                    {note}
                  </Text>
                ) : null}
              </View>
            </View>
          ))}
        </Stack>
      </Section>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  moment: { flexDirection: 'row', gap: space.md },
  grows: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  words: { flexShrink: 1 },
}));
