import { EDITS_ASSETS } from '@schooldesk/contract/assets/rules';
import { Banner, Card, Facts, IconButton, QueryState, Screen, Stack } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAllows } from '@/common/session/access';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { RecordActions } from '@/modules/lookup/components/RecordActions';
import { RecordHeading } from '@/modules/lookup/components/RecordHeading';
import { NewTicketButton, RecordTickets } from '@/modules/lookup/components/RecordTickets';
import type { AssetSummary } from '@/modules/lookup/services/savedRecords';
import { useSchoolFact } from '@/modules/schools/hooks/useSchoolFact';
import { useAsset } from '../hooks/useAsset';
import { STATUS_TONES } from '../looks';
import { StatusPill } from './AssetRow';
import { Assignment } from './Assignment';
import { CustodyList } from './CustodyList';

type OpenPerson = (id: string) => void;

function AssetFacts({ asset, onOpenPerson }: { asset: AssetSummary; onOpenPerson: OpenPerson }) {
  const { t } = useTranslation(assetStrings);
  const { assigned, assignedPersonId, status } = asset;
  const school = useSchoolFact(asset);
  const holder = asset.assignedPersonName ?? (assigned !== undefined && t(assigned ? 'hiddenHolder' : 'nobody'));
  return (
    <Card edge={status && STATUS_TONES[status]}>
      <Facts
        facts={[
          { icon: 'pricetag-outline', label: t('tag'), value: asset.tag },
          { icon: 'cube-outline', label: t('model'), value: asset.model },
          { icon: 'barcode-outline', label: t('serial'), value: asset.serial },
          school,
          { icon: 'location-outline', label: t('location'), value: asset.location },
          {
            icon: 'person-outline',
            label: t('holder'),
            value: holder,
            onPress: assignedPersonId ? () => onOpenPerson(assignedPersonId) : undefined,
          },
        ]}
      />
    </Card>
  );
}

type AssetViewProps = { id: string; onOpenPerson: OpenPerson; onBack?: () => void };

/** An asset's record, as a screen or in a pane. */
export function AssetView({ id, onOpenPerson, onBack }: AssetViewProps) {
  const { t } = useTranslation(assetStrings);
  const navigation = useAppNavigation();
  const query = useAsset(id);
  const { data: asset, summary } = query;
  const edit = useAllows(EDITS_ASSETS) && asset && (
    <IconButton icon="create-outline" label={t('edit')} onPress={() => navigation.navigate('EditAsset', { id })} />
  );
  return (
    <Screen readable title={t('one')} actions={edit} onBack={onBack}>
      <QueryState query={{ ...query, data: summary }}>
        {(shown) => (
          <Stack gap="xl">
            <Stack>
              <RecordHeading name={shown.name}>
                <StatusPill status={shown.status} onLoan={shown.onLoan} />
              </RecordHeading>
              <AssetFacts asset={shown} onOpenPerson={onOpenPerson} />
              <RecordActions>
                <NewTicketButton about={{ assetId: id }} />
                {asset && <Assignment asset={asset} />}
              </RecordActions>
            </Stack>
            {asset ? <RecordTickets about={{ assetId: id }} /> : <Banner tone="blue" message={t('partial')} />}
            {asset && <CustodyList of="assets" id={id} />}
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
