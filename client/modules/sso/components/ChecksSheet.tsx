import type { SsoCheck } from '@schooldesk/contract/sso/schemas';
import { Button, Inline, Pill, Sheet, Stack, Text, type IconName } from '@/common/components';
import type { Tone } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ssoStrings } from '@/i18n/en/sso';

const MARKS: Record<SsoCheck['outcome'], { tone: Tone; icon: IconName }> = {
  passed: { tone: 'green', icon: 'checkmark' },
  failed: { tone: 'red', icon: 'close' },
  unknown: { tone: 'amber', icon: 'help' },
};

export function ChecksSheet({ checks, onClose }: { checks: SsoCheck[]; onClose: () => void }) {
  const { t } = useTranslation(ssoStrings);
  const { t: common } = useTranslation(commonStrings);
  return (
    <Sheet title={t('test.title')} onClose={onClose} footer={<Button label={common('done')} onPress={onClose} />}>
      <Stack gap="lg">
        {checks.map(({ name, outcome, detail }) => (
          <Stack key={name} gap="xs" testID={`check-${name}`}>
            <Inline spread>
              <Text variant="rowTitle">{t(`test.${name}`)}</Text>
              <Pill label={t(`test.${outcome}`)} {...MARKS[outcome]} />
            </Inline>
            <Text selectable variant="bodySmall" color="secondary">
              {detail}
            </Text>
          </Stack>
        ))}
        <Text variant="bodySmall">{t('test.lead')}</Text>
      </Stack>
    </Sheet>
  );
}
