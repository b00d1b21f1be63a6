import type { RequestDetail } from '@schooldesk/contract/requests/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { Card, ListItem, Stack } from '@/common/components';
import { makeStyles, type Tone } from '@/common/theme';
import { DevicesHandedOut, DevicesToCollect } from './Devices';
import { RecordOffer } from './RecordOffer';

interface WorkCardProps {
  request: RequestDetail;
  ticketId: string;
  /** Leads from the request to its ticket, or from the ticket to its request. */
  link: ComponentProps<typeof ListItem>;
  edge?: Tone;
  children?: ReactNode;
}

/** The work of one of a request's tickets. Devices and the person's record belong to the first. */
export function WorkCard({ request, ticketId, link, edge, children }: WorkCardProps) {
  const styles = useStyles();
  return (
    <Card flush edge={edge} testID="request-work">
      <ListItem {...link} />
      <Stack style={styles.parts}>
        {children}
        {ticketId === request.linkedTicketId && (
          <>
            <RecordOffer request={request} />
            <DevicesToCollect request={request} />
            <DevicesHandedOut request={request} />
          </>
        )}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({ parts: { padding: space.md, paddingTop: space.xs } }));
