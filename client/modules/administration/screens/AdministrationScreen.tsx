import { MenuList, Screen, Section } from '@/common/components';
import { type AdminGroup, useMenu } from '@/common/navigation';
import { useTranslation } from '@/i18n';
import { administrationStrings } from '@/i18n/en/administration';

export function AdministrationScreen() {
  const { t } = useTranslation(administrationStrings);
  return (
    <Screen readable title={t('title')}>
      <Group name="adminDistrict" />
      <Group name="adminPeople" />
      <Group name="adminWork" />
      <Group name="adminSystem" />
    </Screen>
  );
}

function Group({ name }: { name: AdminGroup }) {
  const { t } = useTranslation(administrationStrings);
  const entries = useMenu(name);
  if (entries.length === 0) return null;
  return (
    <Section title={t(`group.${name}`)}>
      <MenuList entries={entries} />
    </Section>
  );
}
