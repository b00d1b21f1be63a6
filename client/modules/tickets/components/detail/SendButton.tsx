import type { TicketStatus } from '@schooldesk/contract/tickets/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Picker } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { STATUS_LOOKS } from '../../looks';
import { digitFor } from '../pickers';

interface SendButtonProps {
  internal: boolean;
  /** It also goes to the ticket's duplicates. */
  shared: boolean;
  status: TicketStatus;
  /** The statuses that the ticket can move to after the message. */
  moves: readonly TicketStatus[];
  onSend: (then?: TicketStatus) => unknown;
}

function labelOf(to: TicketStatus): string {
  if (to === 'resolved') return ticketDetailStrings.t('composer.sendAndResolve');
  return ticketDetailStrings.t(to === 'pending' ? 'composer.sendAndPend' : 'composer.sendAndReopen');
}

export function SendButton({ internal, shared, status, moves, onSend }: SendButtonProps) {
  const { t } = useTranslation(ticketDetailStrings);
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const split = moves.length > 0;
  return (
    <View style={styles.pair}>
      <Button
        compact
        testID="send"
        label={shared ? duplicateStrings.t('audience.send') : t(internal ? 'composer.addNote' : 'composer.send')}
        style={[styles.main, internal && styles.amber, split && styles.left]}
        onPress={() => onSend()}
      />
      {split && (
        <IconButton
          icon="chevron-down"
          color="onSolid"
          label={t('composer.sendOptions')}
          aria-expanded={choosing}
          style={[styles.right, internal && styles.amber]}
          onPress={() => setChoosing(true)}
        />
      )}
      <Picker
        visible={choosing}
        title={t('composer.sendOptions')}
        options={moves.map((to, index) => ({
          ...STATUS_LOOKS[to],
          value: to,
          label: labelOf(to),
          description: status === 'new' && to === 'resolved' ? t('move.takeAndResolveHint') : undefined,
          shortcut: digitFor(index),
        }))}
        onChange={onSend}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones, space, radius, size }) => ({
  pair: { flexDirection: 'row', flexShrink: 1, gap: space.xxs },
  main: { flexShrink: 1, minWidth: size.rail + space.md, paddingHorizontal: space.md },
  left: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  right: {
    height: 'auto',
    borderRadius: 0,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: colors.action,
  },
  amber: { backgroundColor: tones.amber.solid },
}));
