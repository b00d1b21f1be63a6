import type { ComponentProps } from 'react';
import { Screen } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { DropZone, useAttach } from '@/modules/attachments';
import { useMessageDraft } from '../../hooks/detail/useSending';
import { ClosedFooter } from './ClosedFooter';
import { Composer, type ComposerProps } from './Composer';

type ComposingScreenProps = ComponentProps<typeof Screen> & { composer: ComposerProps; composing: boolean };

/** The draft's state lives here, below `TicketPane`, so that typing does not render the thread again. */
export function ComposingScreen({ composer, composing, ...screen }: ComposingScreenProps) {
  const styles = useStyles();
  const { id, status } = composer.ticket;
  const draft = useMessageDraft(id);
  const attach = useAttach(draft);
  const closed = status === 'closed';
  const footer = closed ? (
    <ClosedFooter ticketId={id} />
  ) : (
    composing && <Composer {...composer} draft={draft} attach={attach} />
  );
  return (
    <DropZone attach={composing && !closed ? attach : undefined} style={styles.fill}>
      <Screen {...screen} footer={footer} />
    </DropZone>
  );
}

const useStyles = makeStyles(() => ({ fill: { flex: 1 } }));
