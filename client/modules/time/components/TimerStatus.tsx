import { useLinkTo } from '@react-navigation/native';
import { createContext, type ReactNode, use } from 'react';
import { Icon, type IconName, Text, Touchable } from '@/common/components';
import type { StatusItemProps } from '@/common/navigation/feature';
import { makeStyles, type Tone, useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { timeStrings } from '@/i18n/en/time';
import { ticketName, ticketPath } from '@/modules/tickets/looks';
import { ticketOf } from '../hooks/useTimeActions';
import { useTimers } from '../hooks/useTimers';
import { showTimerPrompt } from '../services/prompts';
import { Clock } from './Clock';
import { TimerPill } from './TimerPill';

/** The ticket on screen. Its header has its own timer button, so the status is not repeated there. */
export const TimedTicketContext = createContext<string | null>(null);

type ItemProps = StatusItemProps & {
  icon: IconName;
  tone: Tone;
  name: string;
  label: string;
  testID: string;
  onPress: () => void;
  children?: ReactNode;
};

function Item({ placement, icon, tone, name, label, children, ...press }: ItemProps) {
  const { tones } = useTheme();
  const styles = useStyles();
  if (placement === 'header') {
    return (
      <TimerPill icon={icon} tone={tone} aria-label={label} {...press}>
        {children}
      </TimerPill>
    );
  }
  const rail = placement === 'rail';
  return (
    <Touchable
      aria-label={label}
      style={[rail ? styles.rail : styles.row, { backgroundColor: tones[tone].tint }]}
      {...press}
    >
      <Icon name={icon} tone={tone} />
      {!rail && (
        <Text variant="label" weight="semibold" tone={tone} numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

/** On every screen: the running timer, which leads to its ticket, and any time that waits to be logged. */
export function TimerStatus({ placement }: StatusItemProps) {
  const { t } = useTranslation(timeStrings);
  const linkTo = useLinkTo();
  const shownAlready = use(TimedTicketContext);
  const { running, unlogged } = useTimers();
  // A ticket's header has room for one of the two.
  const waiting = shownAlready && running ? undefined : unlogged[0];
  return (
    <>
      {waiting && (
        <Item
          placement={placement}
          icon="hourglass-outline"
          tone="amber"
          name={ticketName(ticketOf(waiting))}
          label={t('unloggedOn', { ticket: ticketName(ticketOf(waiting)) })}
          testID="unlogged-timer"
          onPress={() => showTimerPrompt({ timerId: waiting.id, reason: 'unlogged' })}
        >
          <Text variant="labelSmall" tone="amber">
            {t(placement === 'sidebar' ? 'log' : 'unlogged')}
          </Text>
        </Item>
      )}
      {running && running.ticketId !== shownAlready && (
        <Item
          placement={placement}
          icon="stopwatch-outline"
          tone="indigo"
          name={ticketName(ticketOf(running))}
          label={t('runningOn', { ticket: ticketName(ticketOf(running)) })}
          testID="running-timer"
          onPress={() => linkTo(ticketPath(running.ticketId))}
        >
          {/* In another ticket's header, a clock would pass for that ticket's own. */}
          {shownAlready ? (
            <Text variant="labelSmall" tone="indigo">
              {ticketName(ticketOf(running))}
            </Text>
          ) : (
            <Clock timer={running} small={placement === 'rail'} />
          )}
        </Item>
      )}
    </>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    borderRadius: radius.well,
  },
  rail: { alignItems: 'center', marginHorizontal: -space.sm, paddingVertical: space.sm, borderRadius: radius.well },
  name: { flex: 1 },
}));
