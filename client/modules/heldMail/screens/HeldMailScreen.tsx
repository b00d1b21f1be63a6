import type { HeldMail } from '@schooldesk/contract/mail/held';
import { useState } from 'react';
import { EmptyState, Inline, PagedList, Pill, Row, Screen, Text } from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { useTranslation } from '@/i18n';
import { heldMailStrings } from '@/i18n/en/heldMail';
import { HeldMailSheet } from '../components/HeldMailSheet';
import { useHeldMail } from '../services/api';
import { senderOf } from '../services/sender';

function HeldMailRow({ mail, onPress }: { mail: HeldMail; onPress: () => void }) {
  const { t } = useTranslation(heldMailStrings);
  return (
    <Row testID="held-mail" onPress={onPress}>
      <Text variant="rowTitle" numberOfLines={2}>
        {mail.subject || t('noSubject')}
      </Text>
      <Text variant="bodySmall" color="secondary" numberOfLines={1}>
        {senderOf(mail)}
      </Text>
      <Inline wrap>
        <Pill label={t(`reason.${mail.reason}`)} tone={mail.reason === 'dmarc_failed' ? 'red' : 'grey'} />
        <Text variant="caption" color="secondary">
          {formatDateTime(mail.createdAt)}
        </Text>
      </Inline>
    </Row>
  );
}

export function HeldMailScreen() {
  const { t } = useTranslation(heldMailStrings);
  const held = useHeldMail();
  const [opened, setOpened] = useState<HeldMail>();
  return (
    <Screen scroll={false} title={t('title')}>
      <PagedList
        query={held}
        renderItem={({ item }) => <HeldMailRow mail={item} onPress={() => setOpened(item)} />}
        empty={<EmptyState icon="mail-outline" title={t('empty')} message={t('emptyHint')} />}
      />
      {opened && <HeldMailSheet mail={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
