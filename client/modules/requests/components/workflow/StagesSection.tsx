import { useWatch } from 'react-hook-form';
import { Banner, Card, Section } from '@/common/components';
import { SelectControl } from '@/common/forms';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { userStrings } from '@/i18n/en/users';
import { hasNobodyAble } from '@/modules/users/services/members';
import { optionsOf, type SectionProps } from './section';

export function StagesSection({ control, teams }: SectionProps) {
  const { t } = useTranslation(requestStrings);
  const teamId = useWatch({ control, name: 'teamId' });
  const team = teams.find(({ id }) => id === teamId);
  return (
    <Card>
      <Section title={t('workflows.approval')}>
        <SelectControl
          optional
          control={control}
          name="teamId"
          label={t('workflows.team')}
          hint={t('workflows.teamHint')}
          placeholder={t('workflows.admins')}
          options={optionsOf(teams)}
        />
        {team && hasNobodyAble(team.members) && <Banner message={userStrings.t('members.team.nobodyAble')} />}
      </Section>
    </Card>
  );
}
