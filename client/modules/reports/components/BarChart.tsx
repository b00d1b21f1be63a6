import type { ReportResult } from '@schooldesk/contract/reports/schemas';
import Svg, { Rect } from 'react-native-svg';
import { Card, Inline, Stack, Text } from '@/common/components';
import { useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { reportStrings } from '@/i18n/en/reports';
import { barsOf } from '../services/bars';

export function BarChart({ result }: { result: ReportResult }) {
  const { t } = useTranslation(reportStrings);
  const { colors, tones, space } = useTheme();
  const [group, figure] = result.columns;
  const { bars, note } = barsOf(result);
  const shape = { height: space.md, rx: space.md / 2 };
  return (
    <Card>
      <Stack gap="md" accessible role="img" aria-label={t('chartLabel', { figure, group })} testID="report-chart">
        <Inline spread wrap>
          <Text variant="overline" color="secondary">
            {figure}
          </Text>
          {note && (
            <Text variant="caption" color="secondary">
              {note}
            </Text>
          )}
        </Inline>
        {bars.map(({ label, value, width }, position) => (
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
              <Rect {...shape} width={width} fill={tones.indigo.solid} />
            </Svg>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
