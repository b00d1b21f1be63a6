import type { MailTopic } from '@schooldesk/contract/mail/rules';
import { Card, EmptyState, QueryState, Screen, Section, Toggle } from '@/common/components';
import { useAccount } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';
import { useChooseMail, useMailChoices } from '../services/api';

function Choice({ topic, chosen }: { topic: MailTopic; chosen: boolean }) {
  const { t } = useTranslation(mailStrings);
  const choosing = useChooseMail({ onError: toastFailure });
  return (
    <Toggle
      label={t(`topic.${topic}`)}
      hint={t(`topicHint.${topic}`)}
      value={choosing.isPending ? Boolean(choosing.variables.body[topic]) : chosen}
      onChange={(wanted) => choosing.mutate({ body: { [topic]: wanted } })}
    />
  );
}

export function MailChoicesScreen() {
  const { t } = useTranslation(mailStrings);
  const { user } = useAccount();
  return (
    <Screen readable title={t('title')}>
      <QueryState query={useMailChoices()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="mail-outline" title={t('choices.off')} />
          ) : (
            <Section title={t('choices.description')} description={t('choices.lead', { email: user.email })}>
              <Card>
                {items.map((item) => (
                  <Choice key={item.topic} {...item} />
                ))}
              </Card>
            </Section>
          )
        }
      </QueryState>
    </Screen>
  );
}
