import type { RequestStatus } from '@schooldesk/contract/requests/rules';
import type { RequestEvent } from '@schooldesk/contract/requests/schemas';
import { upperFirst } from 'es-toolkit';
import { View } from 'react-native';
import { Card, Icon, type IconName, Section, Stack, Text } from '@/common/components';
import { formatWritten } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import { makeStyles, type Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import type { ShownDetail } from '../hooks/unsent';
import { whoHasTheWork } from '../looks';
import { deciderName } from '../services/stages';

type Mark = { name: IconName; tone: Tone };
type Moment = { words: string; capacity?: string; mark: Mark; when?: string; note?: string | null; ahead?: boolean };

const DONE: Mark = { name: 'checkmark-circle', tone: 'green' };
const MARKS: Partial<Record<RequestEvent['kind'], Mark>> = {
  rejected: { name: 'close-circle', tone: 'red' },
  cancelled: { name: 'remove-circle', tone: 'grey' },
  not_carried_out: { name: 'remove-circle', tone: 'grey' },
  amended: { name: 'create', tone: 'amber' },
  reopened: { name: 'refresh-circle', tone: 'amber' },
};
const AHEAD: Partial<Record<RequestStatus, RequestStatus[]>> = {
  submitted: ['in_progress', 'fulfilled'],
  approved: ['fulfilled'],
};

function waitingWords(request: ShownDetail): string | undefined {
  const { unsent, status, waitingFor } = request;
  if (unsent) return unsent.refusal ? undefined : requestStrings.t('timeline.sending');
  if (waitingFor === 'nobody') return requestStrings.t('timeline.stranded');
  const name = waitingFor ? deciderName(request) : status !== 'fulfilled' && whoHasTheWork(request);
  return name ? requestStrings.t('timeline.waitingFor', { name }) : undefined;
}

function momentsOf(request: ShownDetail): Moment[] {
  const past = request.timeline.map(({ kind, byId, byName, at, writtenAt, note, stageName, forName, overridden }) => ({
    words: requestStrings.t(
      `timeline.${kind.endsWith('approved') && byId === request.requesterId ? 'selfApproved' : kind}`,
      {
        name: byName ?? requestStrings.t('timeline.someone'),
      },
    ),
    capacity: joinWithDots(
      stageName,
      forName && approvalStrings.t('timeline.covering', { name: forName }),
      overridden && approvalStrings.t('timeline.overridden'),
    ),
    mark: MARKS[kind] ?? DONE,
    when: formatWritten({ createdAt: at, writtenAt }),
    note,
  }));
  const words = waitingWords(request);
  const present: Moment[] = words
    ? [{ words, mark: { name: 'radio-button-on', tone: 'indigo' }, when: requestStrings.t('timeline.now') }]
    : [];
  // A copy that the device saved before an upgrade has no stages.
  const stages = (request.stagesAhead ?? []).map(({ teamName }) =>
    approvalStrings.t('timeline.ahead', { name: teamName ?? requestStrings.t('timeline.admins') }),
  );
  const statuses = (AHEAD[request.status] ?? []).map((status) => requestStrings.t(`status.${status}`));
  const future = [...stages, ...statuses].map((next): Moment => ({
    words: next,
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
          {momentsOf(request).map(({ words, capacity, mark, when, note, ahead }, index) => (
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
                {capacity ? (
                  <Text variant="caption" color="secondary">
                    {upperFirst(capacity)}
                  </Text>
                ) : null}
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
