import { REQUEST_DEFINITIONS, REQUEST_TYPES, type RequestType } from '@schooldesk/contract/requests/catalog';
import { Card, ListItem, Pill, Screen, Section } from '@/common/components';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { RequestForm } from '../components/RequestForm';
import { useRequestDraft } from '../hooks/useRequestDraft';
import { iconOf } from '../looks';

function TypeChoice({ type, onPress }: { type: RequestType; onPress: () => void }) {
  const { t } = useTranslation(requestStrings);
  const definition = REQUEST_DEFINITIONS[type];
  const { dirty } = useRequestDraft(type);
  return (
    <Card flush>
      <ListItem
        title={definition.label}
        subtitle={definition.description}
        icon={iconOf(definition)}
        trailing={dirty ? <Pill tone="amber" label={t('form.draft')} /> : undefined}
        onPress={onPress}
      />
    </Card>
  );
}

export function NewRequestScreen() {
  const { t } = useTranslation(requestStrings);
  const navigation = useAppNavigation<'NewRequest'>();
  const wanted = useParams<'NewRequest'>()?.type;
  const chosen = REQUEST_TYPES.find((type) => type === wanted);
  const choose = (type?: RequestType) => navigation.setParams({ type });
  const show = (id: string) => navigation.replace('Request', { id });
  if (chosen) return <RequestForm key={chosen} type={chosen} onBack={() => choose(undefined)} onSubmitted={show} />;
  return (
    <Screen readable title={t('new')}>
      <Section title={t('form.choose')}>
        {REQUEST_TYPES.map((type) => (
          <TypeChoice key={type} type={type} onPress={() => choose(type)} />
        ))}
      </Section>
    </Screen>
  );
}
