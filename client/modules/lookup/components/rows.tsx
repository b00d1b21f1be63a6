import type { Person } from '@schooldesk/contract/lookup/schemas';
import type { ReactNode } from 'react';
import { Avatar, IconBadge, Inline, Pill, Row, Stack, Text } from '@/common/components';
import { t } from '@/i18n/en/lookup';
import { describePerson, dotted, STATUS_TONES } from '../looks';
import type { AssetSummary } from '../services/savedRecords';

type RowProps = { selected?: boolean; onPress: () => void };
type Content = { leading: ReactNode; title: string; subtitle: string; pill: ReactNode };

function RecordRow({ leading, title, subtitle, pill, ...row }: RowProps & Content) {
  return (
    <Row {...row}>
      <Inline gap="md">
        {leading}
        <Stack gap="xxs" grow>
          <Text variant="rowTitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {pill}
      </Inline>
    </Row>
  );
}

export const StatusPill = ({ status }: Pick<AssetSummary, 'status'>) =>
  status ? <Pill label={t(`status.${status}`)} tone={STATUS_TONES[status]} /> : null;

export function AssetRow({ asset, ...row }: RowProps & { asset: AssetSummary }) {
  return (
    <RecordRow
      {...row}
      leading={<IconBadge name="hardware-chip-outline" />}
      title={dotted(asset.tag, asset.name)}
      subtitle={dotted(asset.location, asset.assignedPersonName)}
      pill={<StatusPill status={asset.status} />}
    />
  );
}

export function PersonRow({ person, ...row }: RowProps & { person: Person }) {
  return (
    <RecordRow
      {...row}
      leading={<Avatar name={person.name} size={36} />}
      title={person.name}
      subtitle={describePerson(person)}
      pill={!person.active && <Pill label={t('person.inactive')} />}
    />
  );
}
