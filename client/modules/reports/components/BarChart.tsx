import type { ReportResult } from '@schooldesk/contract/reports/schemas';
import Svg, { Rect } from 'react-native-svg';
import { Card, Inline, Stack, Text } from '@/common/components';
import { useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';

const MOST_BARS = 10;

export function BarChart({ result: { columns, rows } }: { result: ReportResult }) {
  const { t } = useTranslation(reportStrings);
  const { colors, tones, space } = useTheme();
  const [group, figure] = columns;
  const bars = rows.slice(0, MOST_BARS);
  const largest = Math.max(...bars.map(([, value]) => value)) || 1;
  const shape = { height: space.md, rx: space.md / 2 };
  return (
    <Card>
      <Stack gap="md" accessible role="img" aria-label={t('chartLabel', { figure, group })} testID="report-chart">
        <Inline spread wrap>
          <Text variant="overline" color="secondary">
            {figure}
          </Text>
          {rows.length > bars.length && (
            <Text variant="caption" color="secondary">
              {t('chartTop', { count: bars.length })}
            </Text>
          )}
        </Inline>
        {bars.map(([label, value], position) => (
          <Stack key={position} gap="xs">
            <Inline>
              <Stack grow>
                <Text variant="bodySmall" numberOfLines={1}>
                  {label}
                </Text>
              </Stack>
              <Text variant="label">{value.toLocaleString()}</Text>
            </Inline>
            <Svg width="100%" height={shape.height}>
              <Rect {...shape} width="100%" fill={colors.well} />
              <Rect {...shape} width={`${(Math.max(0, value) / largest) * 100}%`} fill={tones.indigo.solid} />
            </Svg>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
