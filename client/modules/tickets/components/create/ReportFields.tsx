import { useState } from 'react';
import { Button, Inline, Stack, Toggle } from '@/common/components';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { DropZone, type Attach } from '@/modules/attachments';
import { MatchingArticles } from '@/modules/knowledge/components/MatchingArticles';
import { OutageNotice } from '@/modules/operations/components/OutageNotice';
import { SchoolSelect } from '@/modules/schools/components/SchoolSelect';
import type { NewTicketState } from '../../hooks/useNewTicket';
import { KnownProblemNotices } from '../duplicates/KnownProblems';
import { DraftText } from './DraftText';
import { OpenOnAsset } from './OpenOnAsset';
import { OwnDevices, Topic } from './reportChips';

type ReportFieldsProps = { ticket: NewTicketState; attach: Attach; askingSchool: boolean };

/** A teacher's form: one line to write, and the rest filled in or a tap away. */
export function ReportFields({ ticket, attach, askingSchool }: ReportFieldsProps) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { wide, largeText } = useLayout();
  const [detailed, setDetailed] = useState(false);
  const { draft, body } = ticket;
  const Place = largeText ? Stack : Inline;
  const half = !largeText && styles.half;
  return (
    <DropZone attach={attach} style={styles.form}>
      <KnownProblemNotices location={body.location} schoolId={body.schoolId} />
      <OutageNotice />
      <DraftText
        ticket={ticket}
        name="subject"
        autoFocus={wide}
        label={t('create.what')}
        placeholder={t('create.whatExample')}
      />
      <MatchingArticles sentence={body.subject} />
      <Place style={!largeText && styles.place}>
        <DraftText ticket={ticket} name="location" label={t('create.where')} style={half} />
        <SchoolSelect
          value={body.schoolId}
          error={askingSchool ? t('create.whichSchool') : undefined}
          style={half}
          onChange={(schoolId) => draft.set({ schoolId })}
        />
      </Place>
      <Topic ticket={ticket} />
      <OwnDevices ticket={ticket} />
      {body.assetId ? <OpenOnAsset assetId={body.assetId} /> : null}
      <Toggle
        label={t('create.stopsClass')}
        value={body.priority !== undefined}
        onChange={(stopped) => draft.set({ priority: stopped ? 'high' : 'normal' })}
      />
      {detailed || body.description ? (
        <DraftText
          ticket={ticket}
          name="description"
          multiline
          lines={3}
          autoFocus={detailed}
          label={t('create.more')}
          style={styles.details}
          onFocus={() => setDetailed(true)}
        />
      ) : (
        <Button
          compact
          variant="text"
          icon="add"
          label={t('create.addDetails')}
          style={styles.addDetails}
          onPress={() => setDetailed(true)}
        />
      )}
    </DropZone>
  );
}

const useStyles = makeStyles(({ space }) => ({
  form: { flexGrow: 1 },
  place: { alignItems: 'flex-start' },
  half: { flex: 1 },
  details: { marginTop: space.sm },
  addDetails: { alignSelf: 'flex-start', marginLeft: -space.md },
}));
