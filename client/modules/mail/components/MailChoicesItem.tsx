import { Card, ListItem } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { mailStrings } from '@/i18n/en/mail';
import { useMailChoices } from '../services/api';

export function MailChoicesItem() {
  const { t } = useTranslation(mailStrings);
  const navigation = useAppNavigation();
  if (!useMailChoices().data?.items.length) return null;
  return (
    <Card flush>
      <ListItem
        icon="mail-outline"
        title={t('title')}
        subtitle={t('choices.description')}
        onPress={() => navigation.navigate('MailChoices')}
      />
    </Card>
  );
}
