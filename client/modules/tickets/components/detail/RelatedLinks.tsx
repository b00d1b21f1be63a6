import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import { READS_PEOPLE } from '@schooldesk/contract/people/rules';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, Icon, type IconName, Text, Touchable } from '@/common/components';
import { useAppNavigation } from '@/common/navigation';
import { useAccount, useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { ticketDetailStrings } from '@/i18n/en/tickets.detail';
import { duplicateStrings } from '@/i18n/en/tickets.duplicates';
import { ticketPeopleStrings } from '@/i18n/en/tickets.people';
import { useLoanerLink } from '@/modules/loaners/hooks/useLoanerLink';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import { useSchools } from '@/modules/schools/hooks/useSchools';
import { useFollowers } from '../../hooks/detail/useFollowers';
import type { TicketFacts } from '../../hooks/detail/useTicket';

type Related = { icon: IconName; text: string; kind?: string; onPress?: () => void };

function RelatedItem({ icon, text, kind, onPress }: Related) {
  const { t: common } = useTranslation(commonStrings);
  const styles = useStyles();
  const color = onPress ? 'action' : 'secondary';
  const content = (
    <>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} numberOfLines={2} style={styles.shrinks}>
        {text}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.item}>{content}</View>;
  const label = kind ? common('labelled', { label: kind, value: text }) : text;
  return (
    <Touchable role="link" aria-label={label} style={styles.item} onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** Who and what the ticket is about. Each is a link only for a user who may open it. */
export function RelatedLinks({ ticket, onFollowers }: { ticket: TicketFacts; onFollowers: () => void }) {
  const { t } = useTranslation(ticketDetailStrings);
  const { t: people } = useTranslation(ticketPeopleStrings);
  const { user } = useAccount();
  const [follower, ...moreFollowers] = useFollowers(ticket);
  const { t: ofDuplicates } = useTranslation(duplicateStrings);
  const styles = useStyles();
  const navigation = useAppNavigation();
  const readsStaff = useAllows({ ...READS_PEOPLE, permission: 'people.read' });
  const readsPeople = useAllows(READS_PEOPLE);
  const readsAssets = useAllows(READS_ASSETS);
  const { requesterName, requesterPersonId, person, asset, location, links, canWork } = ticket;
  const place = joinWithDots(useSchools().nameOf(ticket.schoolId), location);
  const category = useCategories().nameOf(ticket.categoryId);
  const loaner = useLoanerLink(ticket);
  // An outage can have dozens of duplicates, and the header is pinned.
  const [listing, setListing] = useState(false);
  const opens = (screen: 'Person' | 'Asset', id: string | null, permitted: boolean) =>
    id && permitted ? () => navigation.navigate(screen, { id }) : undefined;

  const linked = links.map(({ id, kind, number, subject, requesterName: reporter }) => ({
    icon: 'link-outline' as const,
    text: t(`link.${kind}`, { number }),
    description: joinWithDots(kind === 'duplicate' && reporter, subject),
    onPress: () => navigation.navigate('Ticket', { id }),
  }));

  const several = links.every(({ kind }) => kind === 'duplicate')
    ? ofDuplicates('several', { count: links.length })
    : t('link.several', { count: links.length });

  const items = compact<Related | null | false>([
    (canWork || ticket.requesterId !== user.id) && requesterName
      ? {
          icon: 'person-outline',
          kind: t('field.requester'),
          text: requesterName,
          onPress: opens('Person', requesterPersonId, readsStaff),
        }
      : null,
    person &&
      !(canWork && person.id === requesterPersonId) && {
        icon: 'id-card-outline',
        kind: t('field.person'),
        text: person.name,
        onPress: opens('Person', person.id, readsPeople),
      },
    asset && {
      icon: 'hardware-chip-outline',
      kind: t('field.asset'),
      text: asset.tag,
      onPress: opens('Asset', asset.id, readsAssets),
    },
    loaner.item ?? null,
    place ? { icon: 'location-outline', text: place } : null,
    category ? { icon: 'pricetag-outline', text: category } : null,
    ticket.formerNumber
      ? { icon: 'archive-outline', text: t('formerNumber', { formerNumber: ticket.formerNumber }) }
      : null,
    follower
      ? {
          icon: 'eye-outline',
          text:
            moreFollowers.length > 0
              ? people('followers.several', { count: moreFollowers.length + 1 })
              : people(follower.id === user.id ? 'followers.you' : 'followers.one', { name: follower.name }),
          onPress: onFollowers,
        }
      : null,
    links.length > 1 ? { icon: 'link-outline', text: several, onPress: () => setListing(true) } : (linked[0] ?? null),
    canWork && ticket.boardTitle ? { icon: 'megaphone-outline', text: ofDuplicates('pick.onBoard') } : null,
    ticket.isDuplicate &&
      (canWork || !ticket.originalStatus) &&
      !links.some(({ kind }) => kind === 'duplicateOf') && { icon: 'copy-outline', text: t('link.hiddenOriginal') },
  ]);
  if (items.length === 0) return null;
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <RelatedItem key={item.icon + item.text} {...item} />
      ))}
      {loaner.picker}
      <ActionSheet
        visible={listing}
        title={several}
        actions={linked.map(({ text, ...link }) => ({ ...link, label: text }))}
        onClose={() => setListing(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ space, radius, size }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginHorizontal: -space.xs,
    marginBottom: -space.sm,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  shrinks: { flexShrink: 1 },
}));
