import { MOST_INVITED } from '@schooldesk/contract/users/rules';
import { FlatList } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  FilterChip,
  Inline,
  QueryState,
  Screen,
  SearchField,
  Stack,
  Text,
  useGutter,
} from '@/common/components';
import { OptionLine } from '@/common/components/OptionLine';
import { useAccount } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { userStrings } from '@/i18n/en/users';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { InvitationLinks } from '../components/InvitationLinks';
import { type Inviting, useInviting } from '../hooks/useInviting';

export function InviteStaffScreen() {
  const { t } = useTranslation(userStrings);
  const inviting = useInviting();
  const { stage, chosen, invite, isSending, made, dismissMade } = inviting;
  if (made) return <InvitationLinks made={made} onDone={dismissMade} />;
  const count = chosen.length;
  const isTooMany = count > MOST_INVITED;
  return (
    <Screen
      readable
      scroll={false}
      title={t('many.title')}
      toolbar={<Filters {...inviting} />}
      footer={
        <Button
          label={isTooMany ? t('many.tooMany', { most: MOST_INVITED }) : t(`many.${stage}.send`, { count })}
          disabled={count === 0 || isTooMany}
          busy={isSending}
          onPress={invite}
        />
      }
    >
      <StaffList {...inviting} />
    </Screen>
  );
}

function Filters({ q, setQ, stage, setStage, schoolId, setSchoolId }: Inviting) {
  const { t } = useTranslation(userStrings);
  const { localSignIn } = useAccount().workspace;
  const schools = useSchools();
  return (
    <>
      <SearchField label={t('search')} value={q} maxLength={200} onChangeText={setQ} />
      <ChipRow>
        {localSignIn &&
          (['first', 'again'] as const).map((each) => (
            <Chip key={each} label={t(`many.${each}.tab`)} selected={each === stage} onPress={() => setStage(each)} />
          ))}
        {schools.inUse && (
          <FilterChip
            label={t('many.school')}
            options={schools.active.map(({ id, name }) => ({ value: id, label: name }))}
            value={schoolId}
            onChange={setSchoolId}
            onClear={() => setSchoolId(undefined)}
          />
        )}
      </ChipRow>
    </>
  );
}

function StaffList(inviting: Inviting) {
  const { t } = useTranslation(userStrings);
  const gutter = useGutter();
  const { staff, stage, q, schoolId, chosen, toggle } = inviting;
  const message = t(q || schoolId ? 'emptyHint' : `many.${stage}.emptyHint`);
  return (
    <FlatList
      data={staff.data?.items}
      extraData={chosen}
      initialNumToRender={20}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={gutter}
      ListHeaderComponent={<ListHeading {...inviting} />}
      ListEmptyComponent={
        <QueryState query={staff}>
          {() => <EmptyState icon="people-outline" title={t('many.empty')} message={message} />}
        </QueryState>
      }
      renderItem={({ item: { id, name, email, role } }) => (
        <OptionLine
          role="checkbox"
          aria-checked={chosen.includes(id)}
          option={{ label: name, description: joinWithDots(email, role) }}
          mark={chosen.includes(id) ? 'checkbox' : 'square-outline'}
          onPress={() => toggle([id])}
        />
      )}
    />
  );
}

function ListHeading({ staff, stage, chosen, toggle }: Inviting) {
  const { t } = useTranslation(userStrings);
  if (!staff.data) return null;
  const { items, total, withoutEmail } = staff.data;
  const ids = items.map(({ id }) => id);
  const hasAll = ids.every((id) => chosen.includes(id));
  const notes = [
    total > 0 && t(`many.${stage}.lead`),
    total > ids.length && t('many.firstOf', { shown: ids.length, total }),
    withoutEmail > 0 && t('many.withoutEmail', { count: withoutEmail }),
  ];
  return (
    <Stack gap="sm">
      <Text variant="bodySmall" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
      {total > 0 && (
        <Inline>
          <Button
            compact
            variant="tinted"
            label={hasAll ? t('many.selectNone') : t('many.selectAll', { count: ids.length })}
            disabled={staff.isPlaceholderData}
            onPress={() => toggle(ids)}
          />
        </Inline>
      )}
    </Stack>
  );
}
