import { MAX_ENTRY_MINUTES, timerMinutes } from '@schooldesk/contract/time/rules';
import type { Timer } from '@schooldesk/contract/time/schemas';
import { useEffect, useState } from 'react';
import { Button, confirm, Inline, toast } from '@/common/components';
import { formatDateTime, formatMinutes } from '@/common/dates';
import { errorMessage } from '@/common/errors';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { timeStrings } from '@/i18n/en/time';
import { ticketName } from '@/modules/tickets/looks';
import { ticketOf, useTimeActions } from '../hooks/useTimeActions';
import { useTimers } from '../hooks/useTimers';
import { showTimerPrompt, type Prompt, usePrompts } from '../services/prompts';
import { elapsedOf } from '../services/timers';
import { MinutesSheet } from './MinutesSheet';

/** Mounted once, so that any screen can ask about a timer. */
export function TimerPrompt() {
  const prompt = usePrompts((state) => state.prompt);
  const { running, unlogged } = useTimers();
  const { id, ticketId } = running ?? {};
  useEffect(() => {
    usePrompts.setState({ running: id && ticketId ? { id, ticketId } : null });
  }, [id, ticketId]);
  useEffect(() => () => usePrompts.setState({ prompt: null, running: null }), []);

  const timer = [running, ...unlogged].find((each) => each?.id === prompt?.timerId);
  return prompt && timer ? <Question key={timer.id} timer={timer} prompt={prompt} /> : null;
}

function Question({ timer, prompt: { reason, next } }: { timer: Timer; prompt: Prompt }) {
  const { t } = useTranslation(timeStrings);
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const actions = useTimeActions();
  const [measured] = useState(() => timerMinutes(elapsedOf(timer, Date.now())));
  const stopped = reason === 'unlogged';
  const ranAway = measured > MAX_ENTRY_MINUTES;
  const words = { ticket: ticketName(ticketOf(timer)), time: formatMinutes(measured) };
  const sentences = [
    t(stopped ? 'ranUntil' : 'ran', words),
    ranAway && t('ranAway', { since: formatDateTime(timer.startedAt), max: MAX_ENTRY_MINUTES }),
    next && t('oneAtATime'),
  ];

  const close = () => showTimerPrompt(null);
  const report = (error: unknown) => toast.error(errorMessage(error));
  const startNext = () => next && actions.start(next).catch(report);
  const discard = async () => {
    const question = { title: t('discardTitle'), message: t('discardMessage'), confirmLabel: t('discard') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await actions.discard(timer).then(startNext).then(close, report);
  };

  return (
    <MinutesSheet
      title={t(`ask.${ranAway ? 'runaway' : reason}`, words)}
      message={sentences.filter(Boolean).join(' ')}
      initial={{ minutes: ranAway ? undefined : measured }}
      saveLabel={t(stopped ? 'log' : 'stopAndLog')}
      onSave={async (entry) => {
        await actions.log(ticketOf(timer), { ...entry, id: timer.id, startedAt: timer.startedAt });
        await startNext();
      }}
      onClose={close}
    >
      <Inline>
        <Button
          variant="tinted"
          label={stopped ? common('cancel') : t('keepRunning')}
          style={styles.half}
          onPress={close}
        />
        <Button variant="danger" label={t('discard')} style={styles.half} onPress={discard} />
      </Inline>
    </MinutesSheet>
  );
}

const useStyles = makeStyles(() => ({ half: { flexGrow: 1, flexShrink: 1 } }));
