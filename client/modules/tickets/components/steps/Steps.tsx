import type { Step } from '@schooldesk/contract/tickets/steps';
import { Checkbox, Icon, IconButton, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { stepStrings } from '@/i18n/en/tickets.steps';
import { WorkPart } from '@/modules/requests/components/WorkPart';
import { type TicketWithSteps, useSteps } from '../../hooks/detail/useSteps';

function StepLine({ step: { label, done } }: { step: Step }) {
  const { t } = useTranslation(stepStrings);
  const styles = useStyles();
  return (
    <Inline style={styles.line}>
      <Icon
        name={done ? 'checkmark-circle' : 'ellipse-outline'}
        tone={done ? 'green' : 'grey'}
        label={t(done ? 'done' : 'open')}
      />
      <Text variant="bodySmall" style={styles.fill}>
        {label}
      </Text>
    </Inline>
  );
}

interface StepsProps {
  ticket: TicketWithSteps;
  tickable: boolean;
  removable?: boolean;
}

/** A ticket's checklist. Without steps it draws nothing. */
export function Steps({ ticket, tickable, removable }: StepsProps) {
  const { t } = useTranslation(stepStrings);
  const styles = useStyles();
  const { steps, tick, remove } = useSteps(ticket);
  if (steps.length === 0) return null;
  const progress = t('progress', { done: steps.filter(({ done }) => done).length, total: steps.length });
  return (
    <WorkPart title={t('title')} progress={progress}>
      {steps.map((step) =>
        tickable ? (
          <Inline key={step.id}>
            <Checkbox label={step.label} value={step.done} style={styles.fill} onChange={(done) => tick(step, done)} />
            {removable && (
              <IconButton
                icon="trash-outline"
                color="secondary"
                label={t('remove', { label: step.label })}
                onPress={() => remove(step)}
              />
            )}
          </Inline>
        ) : (
          <StepLine key={step.id} step={step} />
        ),
      )}
    </WorkPart>
  );
}

const useStyles = makeStyles(({ space }) => ({ line: { paddingTop: space.sm }, fill: { flex: 1 } }));
