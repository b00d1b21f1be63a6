import { Chip, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import type { Audience } from '../../services/detail/audience';
import type { ShownDetail } from '../../services/overlay';

type AudienceChipsProps = {
  ticket: ShownDetail;
  audience: Audience;
  hasFiles: boolean;
  onChoose: (audience: Audience) => void;
};

/** Who will read a reply on a ticket that has duplicates. */
export function AudienceChips({ ticket, audience, hasFiles, onChoose }: AudienceChipsProps) {
  const { t } = useTranslation(duplicateStrings);
  const styles = useStyles();
  const name = ticket.requesterName ?? t('audience.requester');
  const count = (ticket.duplicateCount ?? 0) + 1;
  const choice = (value: Audience) => ({
    role: 'radio' as const,
    selected: audience === value,
    onPress: () => onChoose(value),
  });
  return (
    <>
      <Inline wrap role="radiogroup" aria-label={t('audience.label')} style={styles.chips}>
        <Chip icon="people-outline" tone="violet" label={t('audience.all', { count })} {...choice('all')} />
        <Chip tone="violet" label={t('audience.one', { name })} {...choice('one')} />
      </Inline>
      {hasFiles && audience === 'all' && (
        <Text variant="caption" color="secondary">
          {t('audience.files', { name })}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ chips: { marginVertical: -space.xs, rowGap: 0 } }));
