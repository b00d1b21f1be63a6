import { memo } from 'react';
import { Chip, IconButton, Inline } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';

interface ComposerModesProps {
  internal: boolean;
  onChoose: (internal: boolean) => void;
  /** Left out for someone who has no saved replies. */
  onSavedReplies?: () => void;
}

export const ComposerModes = memo(function ComposerModes({ internal, onChoose, onSavedReplies }: ComposerModesProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const mode = (note: boolean) => ({
    role: 'radio' as const,
    selected: internal === note,
    onPress: () => onChoose(note),
  });
  return (
    <Inline spread style={styles.modes}>
      <Inline wrap role="radiogroup" aria-label={t('composer.mode')} style={styles.shrinks}>
        <Chip label={t('composer.reply')} {...mode(false)} />
        <Chip label={t('composer.note')} icon="lock-closed-outline" tone="amber" {...mode(true)} />
      </Inline>
      {onSavedReplies && (
        <IconButton icon="flash-outline" color="action" label={t('saved.title')} onPress={onSavedReplies} />
      )}
    </Inline>
  );
});

const useStyles = makeStyles(({ space }) => ({
  modes: { marginTop: -space.xs, marginBottom: -space.xs },
  shrinks: { flexShrink: 1, rowGap: 0 },
}));
