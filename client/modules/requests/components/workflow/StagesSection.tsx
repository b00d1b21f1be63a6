import { REQUEST_DEFINITIONS } from '@schooldesk/contract/requests/catalog';
import { REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import { useFieldArray, useWatch } from 'react-hook-form';
import { Banner, Button, Card, IconButton, Inline, Section, Stack, Text } from '@/common/components';
import { NumberControl, SelectControl, ToggleControl } from '@/common/forms';
import { useAccount } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { approvalStrings } from '@/i18n/en/requests.approval';
import { userStrings } from '@/i18n/en/users';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { hasNobodyAble } from '@/modules/users/services/members';
import { listInWords } from '../../services/stages';
import { optionsOf, type SectionProps } from './section';

/** The first stage's fields are the workflow's own. */
type StageProps = SectionProps & { at: '' | `laterStages.${number}.` };

function StageTeam({ control, teams, at }: StageProps) {
  const { t } = useTranslation(requestStrings);
  const { t: approval } = useTranslation(approvalStrings);
  const schools = useSchools();
  const [teamId, sameSchool] = useWatch({ control, name: [`${at}teamId`, `${at}sameSchool`] });
  const team = teams.find(({ id }) => id === teamId);
  const hasApprover = (id: string) => team?.members.some(({ schoolId, unable }) => schoolId === id && !unable);
  const without = sameSchool ? schools.active.filter(({ id }) => !hasApprover(id)).map(({ name }) => name) : [];
  const warning = hasNobodyAble(team?.members ?? [])
    ? userStrings.t('members.team.nobodyAble')
    : without.length > 0 && approval('editor.noApprover', { team: team?.name, schools: listInWords(without) });
  return (
    <>
      <SelectControl
        optional
        control={control}
        name={`${at}teamId`}
        label={t('workflows.team')}
        hint={at ? undefined : t('workflows.teamHint')}
        placeholder={t('workflows.admins')}
        options={optionsOf(teams)}
      />
      {team && (schools.inUse || sameSchool) && (
        <ToggleControl control={control} name={`${at}sameSchool`} label={approval('editor.sameSchool')} />
      )}
      {team && warning && <Banner message={warning} />}
    </>
  );
}

export function StagesSection(section: SectionProps) {
  const { control, type } = section;
  const { t } = useTranslation(requestStrings);
  const { t: approval } = useTranslation(approvalStrings);
  const { currency } = useAccount().workspace;
  const { fields, append, remove } = useFieldArray({ control, name: 'laterStages' });
  const hasCost = REQUEST_DEFINITIONS[type].fields.some((field) => field.control === 'money');
  const heading = (number: number) => (
    <Text variant="overline" color="secondary">
      {approval('editor.stage', { number })}
    </Text>
  );
  return (
    <Card>
      <Section title={t('workflows.approval')} description={approval('editor.hint')}>
        {fields.length > 0 && heading(1)}
        <StageTeam {...section} at="" />
        {fields.map(({ id }, index) => {
          const number = index + 2;
          return (
            <Stack key={id} gap="xs" role="group" aria-label={approval('editor.stage', { number })}>
              <Inline spread>
                {heading(number)}
                <IconButton
                  icon="trash-outline"
                  color="secondary"
                  label={approval('editor.remove', { number })}
                  onPress={() => remove(index)}
                />
              </Inline>
              <StageTeam {...section} at={`laterStages.${index}.`} />
              {hasCost && (
                <NumberControl
                  money
                  optional
                  control={control}
                  name={`laterStages.${index}.minCost`}
                  label={approval('editor.minCost')}
                  hint={approval('editor.minCostHint', { currency })}
                />
              )}
            </Stack>
          );
        })}
        {fields.length + 1 < REQUEST_LIMITS.stages && (
          <Button
            compact
            variant="tinted"
            icon="add"
            label={approval('editor.add')}
            onPress={() => append({ teamId: null, sameSchool: false, minCost: null }, { shouldFocus: false })}
          />
        )}
      </Section>
    </Card>
  );
}
