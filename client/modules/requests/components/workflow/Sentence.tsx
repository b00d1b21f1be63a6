import { upperFirst } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { Banner } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { workflowInWords } from '../../services/stages';
import type { SectionProps } from './section';

/** What the form comes to, as it is edited. */
export function Sentence({ control, teams, queues }: SectionProps) {
  const { t } = useTranslation(approvalStrings);
  const { currency } = useAccount().workspace;
  const words = useWatch({ control, compute: (values) => workflowInWords(values, { teams, queues, currency }) });
  return <Banner tone="indigo" icon="git-branch-outline" message={upperFirst(t('sentence.whole', words))} />;
}
