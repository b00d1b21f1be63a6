import type { Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Pill } from './Pill';
import { Inline, Stack } from './Section';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MARKS = {
  passed: { tone: 'green', icon: 'checkmark' },
  failed: { tone: 'red', icon: 'close' },
  unknown: { tone: 'amber', icon: 'help' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface ChecksSheetProps<Name> {
  checks: { name: Name; outcome: keyof typeof MARKS; detail: string }[];
  labelOf: (name: Name) => string;
  note?: string;
  onClose: () => void;
}

/** The steps of a test of some settings, and how each went. */
export function ChecksSheet<Name extends string>({ checks, labelOf, note, onClose }: ChecksSheetProps<Name>) {
  const { t } = useTranslation(commonStrings);
  return (
    <Sheet title={t('checks.title')} onClose={onClose} footer={<Button label={t('done')} onPress={onClose} />}>
      <Stack gap="lg">
        {checks.map(({ name, outcome, detail }) => (
          <Stack key={name} gap="xs" testID={`check-${name}`}>
            <Inline spread>
              <Text variant="rowTitle">{labelOf(name)}</Text>
              <Pill label={t(`checks.${outcome}`)} {...MARKS[outcome]} />
            </Inline>
            <Text selectable variant="bodySmall" color="secondary">
              {detail}
            </Text>
          </Stack>
        ))}
        {note && <Text variant="bodySmall">{note}</Text>}
      </Stack>
    </Sheet>
  );
}
