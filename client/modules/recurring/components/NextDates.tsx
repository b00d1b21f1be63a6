import { datesFrom, type Schedule } from '@schooldesk/contract/recurring/rules';
import { Text } from '@/common/components';
import { formatDay } from '@/common/dates';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { recurringStrings } from '@/i18n/en/recurring';

const SHOWN = 3;

export function NextDates({ schedule, from, today }: { schedule: Schedule; from: string; today: string }) {
  const { t } = useTranslation(recurringStrings);
  const dates = datesFrom(schedule, from, SHOWN).map((date) => formatDay(date, today));
  return (
    <Text variant="bodySmall" testID="next-dates">
      {t('next', { dates: joinWithDots(...dates) })}
    </Text>
  );
}
