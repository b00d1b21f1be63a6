import { summaryOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { canResubmit, OVERSEES_REQUESTS, SUBMITS_REQUESTS } from '@schooldesk/contract/requests/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Facts, Inline, Pill, QueryState, Screen, Section, Stack, Text } from '@/common/components';
import { usableData } from '@/common/components/QueryState';
import { useAccount, useAllows } from '@/common/session/access';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { FileList } from '@/modules/attachments';
import { RefusedNotice } from '@/modules/offline/components/RefusedNotice';
import { useSchoolFact } from '@/modules/schools/hooks/useSchoolFact';
import type { ShownDetail } from '../hooks/unsent';
import { useRequest } from '../hooks/useRequest';
import { deviceLabel, iconOf, requestPath, statusLook } from '../looks';
import { ApprovalNotice, RequesterLeftNotice } from './ApprovalNotices';
import { Comments } from './Comments';
import { DecisionControls } from './DecisionControls';
import { AmendOrCancel, ResubmitButton } from './RequesterActions';
import { ConfidentialNote, RequestNotices } from './RequestNotices';
import { TicketCard } from './TicketCard';
import { Timeline } from './Timeline';

const TWO_COLUMNS_FROM = 720;

function Answers({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const answers = summaryOf(request).map((answer) => ({
    label: answer.label,
    value: answer.value,
    icon: iconOf(answer),
  }));
  const school = useSchoolFact(request);
  // Once there is a ticket, its card lists the devices.
  const devices = request.ticket ? '' : request.toCollect.map(deviceLabel).join(', ');
  return (
    <Card edge={statusLook(request).tone} testID="request-answers">
      <Facts facts={[...answers, school, { label: t('work.toCollect'), value: devices, icon: 'laptop-outline' }]} />
    </Card>
  );
}

function Heading({ request }: { request: ShownDetail }) {
  const styles = useStyles();
  return (
    <Inline gap="md" spread={!useLayout().wide} style={styles.shrinks}>
      <Text variant="title" role="heading" style={styles.shrinks}>
        {REQUEST_DEFINITIONS[request.type].label}
      </Text>
      <Pill {...statusLook(request)} testID="request-status" />
    </Inline>
  );
}

function RequestBody({ request }: { request: ShownDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  const moderates = useAllows(OVERSEES_REQUESTS);
  const [twoColumns, setTwoColumns] = useState(false);
  const { id, attachments } = request;
  return (
    <Stack onLayout={({ nativeEvent }) => setTwoColumns(nativeEvent.layout.width >= TWO_COLUMNS_FROM)}>
      {!wide && <Heading request={request} />}
      <ConfidentialNote request={request} />
      <RefusedNotice recordId={id} />
      <RequestNotices request={request} />
      <RequesterLeftNotice request={request} />
      <ApprovalNotice request={request} />
      <View style={[styles.columns, twoColumns && styles.sideBySide]}>
        <Stack grow={twoColumns}>
          <Answers request={request} />
          <Timeline request={request} />
        </Stack>
        <Stack grow={twoColumns}>
          {request.tickets.map((ticket) => (
            <TicketCard key={ticket.id} request={request} ticket={ticket} />
          ))}
          <Comments request={request} />
          <Card>
            <Section title={t('files')}>
              <FileList
                compact
                parentType="request"
                parentId={id}
                attachments={attachments}
                link={requestPath(id)}
                moderates={moderates}
              />
            </Section>
          </Card>
        </Stack>
      </View>
    </Stack>
  );
}

function useActions(request: ShownDetail | undefined) {
  const { user } = useAccount();
  const submits = useAllows(SUBMITS_REQUESTS);
  if (!request) return undefined;
  const isOwn = request.requesterId === user.id;
  const cancel = isOwn && request.status === 'submitted' && !request.unsent && <AmendOrCancel request={request} />;
  if (request.canDecide || request.canOverride) {
    return (
      <>
        <DecisionControls request={request} />
        {cancel}
      </>
    );
  }
  const cameToNothing = canResubmit(request.status) || request.unsent?.refusal !== undefined;
  return cancel || (isOwn && submits && cameToNothing && <ResubmitButton request={request} />);
}

/** One request, as a screen of its own or beside the list. */
export function RequestPane({ id, onBack }: { id: string; onBack?: () => void }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { wide, roomy } = useLayout();
  const query = useRequest(id);
  const request = usableData(query);
  const actions = useActions(request);
  return (
    <View style={styles.page}>
      <Screen
        title={t('request')}
        titleContent={wide && request ? <Heading request={request} /> : undefined}
        onBack={onBack}
        footer={
          actions && (
            <Stack gap="sm" style={roomy && styles.actions}>
              {actions}
            </Stack>
          )
        }
        testID="request"
      >
        <QueryState query={query}>{(loaded) => <RequestBody request={loaded} />}</QueryState>
      </Screen>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, size }) => ({
  // Cards need the page's colour behind them, also inside a pane.
  page: { flex: 1, backgroundColor: colors.page },
  shrinks: { flexShrink: 1 },
  columns: { gap: space.md },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start' },
  actions: { alignSelf: 'flex-end', width: '100%', maxWidth: size.dialog },
}));
