import type { Custody } from '@schooldesk/contract/assets/schemas';
import { ListItem } from '@/common/components';
import { formatDate } from '@/common/dates';
import { useAppNavigation } from '@/common/navigation';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { PagedSection } from '@/modules/lookup/components/PagedSection';
import { useCustody } from '../services/api';

function describe({ from, to, carriedOver, loan, ticketNumber }: Custody): string {
  const start = carriedOver ? assetStrings.t('custody.before', { date: formatDate(from) }) : formatDate(from);
  return joinWithDots(
    to ? assetStrings.t('custody.held', { start, end: formatDate(to) }) : assetStrings.t('custody.holds', { start }),
    loan && assetStrings.t(`custody.loan.${loan}`),
    ticketNumber ? `#${ticketNumber}` : null,
  );
}

/** Who has held an asset, or what a person has held. A line leads to its ticket, if it has one. */
export function CustodyList({ of, id }: { of: 'assets' | 'people'; id: string }) {
  const { t } = useTranslation(assetStrings);
  const navigation = useAppNavigation();
  const custody = useCustody(of, id);
  const titleOf = ({ personName, assetTag, assetName }: Custody) =>
    of === 'assets' ? (personName ?? t('hiddenHolder')) : joinWithDots(assetTag, assetName);
  const opens = ({ ticketId }: Custody) =>
    ticketId ? () => navigation.navigate('Ticket', { id: ticketId }) : undefined;
  return (
    <PagedSection
      title={t('custody.title')}
      none={t('custody.none')}
      query={custody}
      row={(entry) => (
        <ListItem key={entry.id} title={titleOf(entry)} subtitle={describe(entry)} onPress={opens(entry)} />
      )}
    />
  );
}
