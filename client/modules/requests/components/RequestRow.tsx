import { formatMoney } from '@schooldesk/contract/money';
import { summaryOf } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import type { RequestView } from '@schooldesk/contract/requests/rules';
import { View } from 'react-native';
import { Icon, Inline, Pill, Row, Text, Touchable } from '@/common/components';
import { formatAge, formatDate } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import type { ShownRequest } from '../hooks/unsent';
import { iconOf, statusLook, titleOf } from '../looks';
import { usePrefetchRequest } from '../services/api';
import { deciderName } from '../services/stages';
import { hasLostRequester } from './ApprovalNotices';
import { DecisionControls } from './DecisionControls';

/** Enough to decide on without opening it: the date and details of a change, or the reason. */
function gistOf(request: ShownRequest): string {
  const lines = summaryOf(request).map(({ control, path, label, value }) => {
    if (path === 'effectiveDate')
      return requestStrings.t('row.effective', { date: formatDate(request.formData.effectiveDate) });
    return control === 'paragraph' ? value : path.startsWith('details.') && `${label}: ${value}`;
  });
  return joinWithDots(...lines);
}

interface RequestRowProps {
  request: ShownRequest;
  view: RequestView;
  selected: boolean;
  onOpen: (id: string) => void;
}

export function RequestRow({ request, view, selected, onOpen }: RequestRowProps) {
  const { t } = useTranslation(requestStrings);
  const { t: approval } = useTranslation(approvalStrings);
  const styles = useStyles();
  const prefetch = usePrefetchRequest();
  const definition = REQUEST_DEFINITIONS[request.type];
  const look = statusLook(request);
  const decidesHere = view === 'awaiting' && request.canDecide;
  const externalId = request.person?.externalId;
  const {
    formData: { cost },
    commentCount,
  } = request;
  const context = view === 'mine' ? gistOf(request) : t('row.from', { name: request.requesterName });
  return (
    <Row edge={look.tone} selected={selected} testID="request-row" style={styles.row}>
      <Touchable
        onPress={() => onOpen(request.id)}
        onPressIn={() => !request.unsent && void prefetch(request.id)}
        style={styles.opener}
      >
        <Inline>
          <Text variant="rowTitle" numberOfLines={2} style={styles.grows}>
            {titleOf(request)}
          </Text>
          {cost !== undefined && view !== 'mine' && (
            <Text variant="rowTitle">{formatMoney(cost, request.currency)}</Text>
          )}
          {!decidesHere && <Pill {...look} />}
        </Inline>
        <Inline gap="xs">
          <Icon name={iconOf(definition)} size={14} color="secondary" />
          <Text variant="caption" color="secondary" numberOfLines={1} style={styles.grows}>
            {joinWithDots(definition.label, context)}
          </Text>
          <Text variant="caption" color="secondary">
            {formatAge((view === 'decided' && request.decidedAt) || request.createdAt)}
          </Text>
        </Inline>
        {decidesHere && (
          <Text variant="bodySmall" numberOfLines={2}>
            {joinWithDots(
              commentCount > 0 && approval('comments', { count: commentCount }),
              externalId && t('picker.id', { id: externalId }),
              gistOf(request),
            )}
          </Text>
        )}
        {view !== 'awaiting' && view !== 'mine' && request.waitingFor && request.waitingFor !== 'nobody' && (
          <Text variant="labelSmall" color="secondary">
            {t('timeline.waitingFor', { name: deciderName(request) })}
          </Text>
        )}
        {hasLostRequester(request) && (
          <Text variant="labelSmall" tone="amber">
            {approval('row.requesterLeft')}
          </Text>
        )}
        {request.waitingFor === 'nobody' && (
          <Text variant="labelSmall" color="danger">
            {t('row.stranded')}
          </Text>
        )}
      </Touchable>
      {decidesHere && !selected && (
        <View style={styles.decision}>
          <DecisionControls request={request} onRead={() => onOpen(request.id)} />
        </View>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  row: { gap: 0, padding: 0 },
  opener: { gap: space.xs, padding: space.md, borderRadius: radius.row },
  grows: { flex: 1 },
  decision: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
