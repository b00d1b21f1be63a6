import type { RoutingRule } from '@schooldesk/contract/routing/schemas';
import { IconButton, Inline, Row, Stack, Text, Touchable } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { routingStrings } from '@/i18n/en/routing';
import { conditionsOf, outcomeOf } from '../looks';

type RuleRowProps = { rule: RoutingRule; number: number; onEdit: () => void; onMove?: () => void };

export function RuleRow({ rule, number, onEdit, onMove }: RuleRowProps) {
  const { t } = useTranslation(routingStrings);
  const styles = useStyles();
  return (
    <Row testID="rule" edge={rule.assigneeUnable ? 'amber' : 'indigo'}>
      <Inline>
        <Touchable style={styles.words} onPress={onEdit}>
          <Text variant="rowTitle" color="secondary">
            {number}
          </Text>
          <Stack grow gap="xxs">
            <Text variant="rowTitle">{conditionsOf(rule)}</Text>
            <Text variant="bodySmall" color="secondary">
              {outcomeOf(rule)}
            </Text>
            {rule.assigneeUnable && (
              <Text variant="caption" tone="amber">
                {t('unable', { name: rule.assigneeName })}
              </Text>
            )}
          </Stack>
        </Touchable>
        {onMove && <IconButton icon="swap-vertical" color="secondary" label={t('move', { number })} onPress={onMove} />}
      </Inline>
    </Row>
  );
}

const useStyles = makeStyles(({ space, size, radius }) => ({
  words: { flex: 1, flexDirection: 'row', gap: space.md, minHeight: size.touch, borderRadius: radius.well },
}));
