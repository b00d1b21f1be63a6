import { REQUEST_DEFINITIONS, type RequestType } from '@schooldesk/contract/requests/catalog';
import { Card, EmptyState, ListItem, Loading, Pill, Screen, Section } from '@/common/components';
import { useAppNavigation, useParams } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { RequestForm } from '../components/RequestForm';
import { useRequestDraft } from '../hooks/useRequestDraft';
import { useRequestTypes } from '../hooks/useRequestTypes';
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
  const { forms, isLoading } = useRequestTypes();
  const chosen = forms.find(({ type }) => type === wanted);
  const choose = (type?: RequestType) => navigation.setParams({ type });
  const show = (id: string) => navigation.replace('Request', { id });
  if (isLoading || forms.length === 0) {
    return (
      <Screen readable title={t('new')}>
        {isLoading ? <Loading /> : <EmptyState title={t('form.none.title')} message={t('form.none.message')} />}
      </Screen>
    );
  }
  if (chosen)
    return <RequestForm key={chosen.type} rules={chosen} onBack={() => choose(undefined)} onSubmitted={show} />;
  return (
    <Screen readable title={t('new')}>
      <Section title={t('form.choose')}>
        {forms.map(({ type }) => (
          <TypeChoice key={type} type={type} onPress={() => choose(type)} />
        ))}
      </Section>
    </Screen>
  );
}
