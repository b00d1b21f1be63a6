import { PRIORITIES } from '@schooldesk/contract/tickets/rules';
import { Chip, Field, Inline, Select, Stack } from '@/common/components';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { AssetPicker } from '@/modules/assets/components/AssetPicker';
import { AttachField, type Attach } from '@/modules/attachments';
import { CategorySelect } from '@/modules/schools/components/CategorySelect';
import { SchoolSelect } from '@/modules/schools/components/SchoolSelect';
import type { NewTicketState } from '../../hooks/useNewTicket';
import { PRIORITY_LOOKS, priorityLabel } from '../../looks';
import { AboutHolder } from './AboutHolder';
import { DraftText } from './DraftText';
import { OpenOnAsset } from './OpenOnAsset';
import { RequesterSelect } from './RequesterSelect';

/** The form of those who work tickets. It names the queue, so no routing rule acts. */
export function StaffFields({ ticket, attach }: { ticket: NewTicketState; attach: Attach }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  const { draft, body, queues, queue, asset, requester, requesterError, worksQueue } = ticket;
  return (
    <Stack gap="xs">
      <DraftText ticket={ticket} name="subject" autoFocus={wide} label={t('create.subject')} />
      <DraftText ticket={ticket} name="description" multiline optional lines={3} label={t('create.description')} />
      <Field label={t('create.priority')}>
        <Inline wrap role="radiogroup" aria-label={t('create.priority')} style={styles.chips}>
          {PRIORITIES.map((priority) => (
            <Chip
              key={priority}
              role="radio"
              label={priorityLabel(priority)}
              tone={PRIORITY_LOOKS[priority].tone}
              selected={priority === body.priority}
              onPress={() => draft.set({ priority })}
            />
          ))}
        </Inline>
      </Field>
      <Select
        label={t('create.queue')}
        options={queues.map(({ id, name }) => ({ value: id, label: name }))}
        value={queue?.id}
        valueLabel={queue?.name}
        onChange={(queueId) => draft.set({ queueId })}
      />
      <CategorySelect optional value={body.categoryId} onChange={(categoryId) => draft.set({ categoryId })} />
      <AssetPicker
        optional
        label={t('create.asset')}
        value={asset}
        onChange={(picked) => draft.set({ asset: picked })}
      />
      <AboutHolder ticket={ticket} />
      {body.assetId ? <OpenOnAsset assetId={body.assetId} /> : null}
      {(worksQueue || requester) && (
        <RequesterSelect
          value={requester}
          error={requesterError && t('create.requesterRefused')}
          onChange={(picked) => draft.set({ requester: picked })}
        />
      )}
      <SchoolSelect
        optional
        none={t('create.schoolDefault')}
        value={body.schoolId}
        onChange={(schoolId) => draft.set({ schoolId })}
      />
      <DraftText ticket={ticket} name="location" optional label={t('create.location')} />
      <AttachField attach={attach} label={t('create.photos')} />
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ chips: { rowGap: 0 } }));
