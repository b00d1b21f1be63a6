import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import { Checkbox, Icon, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { useTickStep } from '../services/api';
import { WorkPart } from './WorkPart';

type Step = RequestDetail['steps'][number];

function StepBox({ requestId, step }: { requestId: string; step: Step }) {
  const ticking = useTickStep();
  return (
    <Checkbox
      label={step.label}
      value={ticking.isPending ? ticking.variables.body.done : step.done}
      onChange={(done) => ticking.mutate({ params: { id: requestId, stepId: step.id }, body: { done } })}
    />
  );
}

function StepLine({ step: { label, done } }: { step: Step }) {
  const { t } = useTranslation(requestStrings);
  return (
    <Inline style={useStyles().line}>
      <Icon
        name={done ? 'checkmark-circle' : 'ellipse-outline'}
        tone={done ? 'green' : 'grey'}
        label={t(done ? 'work.stepDone' : 'work.stepOpen')}
      />
      <Text variant="bodySmall">{label}</Text>
    </Inline>
  );
}

export function Steps({ request: { id, steps, canWork } }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  if (steps.length === 0) return null;
  const progress = t('work.stepsDone', { done: steps.filter(({ done }) => done).length, total: steps.length });
  return (
    <WorkPart title={t('work.steps')} progress={progress}>
      {steps.map((step) =>
        canWork ? <StepBox key={step.id} requestId={id} step={step} /> : <StepLine key={step.id} step={step} />,
      )}
    </WorkPart>
  );
}

const useStyles = makeStyles(({ space }) => ({ line: { paddingTop: space.sm } }));
