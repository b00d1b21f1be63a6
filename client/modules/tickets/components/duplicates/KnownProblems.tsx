import { USES_TICKETS } from '@schooldesk/contract/tickets/rules';
import { Banner, Button, Inline, Row, Stack, Text } from '@/common/components';
import { formatAgo } from '@/common/dates';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useMinute } from '@/common/useMinute';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { type ReportedPlace, useKnownProblems } from '../../hooks/useKnownProblems';
import { useReportDefaults } from '../../services/api';

/** On the report form, whose place "Me too" takes. */
export function KnownProblemNotices(place: ReportedPlace) {
  const { t } = useTranslation(duplicateStrings);
  const styles = useStyles();
  const problems = useKnownProblems(place);
  if (problems.length === 0) return null;
  return (
    <Stack gap="xs" style={styles.notices}>
      {problems.map(({ id, title, action }) => (
        <Banner
          key={id}
          testID="known-problem"
          tone="violet"
          icon="megaphone-outline"
          message={t('board.known', { title })}
          action={action}
        />
      ))}
    </Stack>
  );
}

/** Above the services on the board. */
export function KnownProblemRows() {
  const { t } = useTranslation(duplicateStrings);
  const now = useMinute();
  const problems = useKnownProblems({ location: useReportDefaults(useAllows(USES_TICKETS)).data?.location });
  if (problems.length === 0) return null;
  return (
    <Stack gap="sm">
      {problems.map(({ id, title, since, action }) => (
        <Row key={id} testID="known-problem" edge="violet">
          <Inline>
            <Stack grow gap="xxs">
              <Text variant="rowTitle">{title}</Text>
              <Text variant="caption" color="secondary">
                {t('board.since', { ago: formatAgo(since, now) })}
              </Text>
            </Stack>
            <Button compact variant="tinted" {...action} />
          </Inline>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({ notices: { marginBottom: space.sm } }));
