import { defaultSteps } from '@schooldesk/contract/requests/answers';
import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { Card, Section } from '@/common/components';
import { SelectControl, TextControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { OtherWorkList } from './OtherWorkList';
import { optionsOf, type SectionProps } from './section';

export function WorkSection(section: SectionProps) {
  const { control, type, queues } = section;
  const { t } = useTranslation(requestStrings);
  const { label, kinds } = REQUEST_DEFINITIONS[type];
  return (
    <Card>
      <Section title={t('workflows.work')} description={t('workflows.workHint')}>
        <SelectControl
          control={control}
          name="queueId"
          label={t('workflows.queue')}
          hint={t('workflows.queueHint')}
          options={optionsOf(queues)}
        />
        {Object.keys(defaultSteps(type)).map((kind) => (
          <TextControl
            key={kind}
            multiline
            control={control}
            name={`steps.${kind}`}
            label={t('workflows.steps', { kind: kinds?.[kind]?.label ?? label })}
          />
        ))}
        <OtherWorkList {...section} />
      </Section>
    </Card>
  );
}
