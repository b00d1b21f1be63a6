import type { RecurringTicket } from '@schooldesk/contract/recurring/schemas';
import { Inline, Pill, Row, Text } from '@/common/components';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { recurringStrings } from '@/i18n/en/recurring';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { NextDates } from './NextDates';

type RecurringRowProps = { recurring: RecurringTicket; today: string; onPress: () => void };

export function RecurringRow({ recurring, today, onPress }: RecurringRowProps) {
  const { t } = useTranslation(recurringStrings);
  const styles = useStyles();
  const { subject, every, queueName, schoolId, asset, nextOn } = recurring;
  const school = useSchools().nameOf(schoolId);
  return (
    <Row testID="recurring-ticket" edge={nextOn ? 'indigo' : 'grey'} onPress={onPress}>
      <Inline wrap>
        <Text variant="rowTitle" style={styles.subject}>
          {subject}
        </Text>
        {!nextOn && <Pill label={t('paused')} tone="grey" />}
      </Inline>
      <Text variant="caption" color="secondary">
        {joinWithDots(t(`every.${every.unit}`, { count: every.count }), queueName, school, asset?.tag)}
      </Text>
      {nextOn && <NextDates schedule={recurring} from={nextOn} today={today} />}
    </Row>
  );
}

const useStyles = makeStyles(() => ({ subject: { flexShrink: 1 } }));
