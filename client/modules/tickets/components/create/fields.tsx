import { PRIORITIES } from '@schooldesk/contract/tickets/rules';
import { Chip, Field, Inline, Select } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { AssetPicker } from '@/modules/assets/components/AssetPicker';
import type { NewTicketState } from '../../hooks/useNewTicket';
import { PRIORITY_LOOKS, priorityLabel } from '../../looks';
import { OpenOnAsset } from './OpenOnAsset';
import { RequesterSelect } from './RequesterSelect';

const KINDS = [
  { kind: 'it', icon: 'laptop-outline' },
  { kind: 'facilities', icon: 'construct-outline' },
] as const;

/** What staff add to a ticket: where it goes, how urgent it is, and what and whom it is about. */
export function StaffFields({ ticket }: { ticket: NewTicketState }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { draft, body, queues, queue, asset, requester, requesterError, worksQueue } = ticket;
  return (
    <>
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
      <AssetPicker
        optional
        label={t('create.asset')}
        value={asset}
        onChange={(picked) => draft.set({ asset: picked })}
      />
      {body.assetId ? <OpenOnAsset assetId={body.assetId} /> : null}
      {(worksQueue || requester) && (
        <RequesterSelect
          value={requester}
          error={requesterError && t('create.requesterRefused')}
          onChange={(picked) => draft.set({ requester: picked })}
        />
      )}
    </>
  );
}

/** A requester says IT or facilities, and the server finds the queue. */
export function KindField({ ticket: { draft, body, queue } }: { ticket: NewTicketState }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const chosen = KINDS.find(({ kind }) => kind === (body.kind ?? queue?.kind))?.kind;
  return (
    <Field label={t('create.kind')} hint={chosen && t(`create.${chosen}Hint`)}>
      <Inline wrap role="radiogroup" aria-label={t('create.kind')} style={styles.chips}>
        {KINDS.map(({ kind, icon }) => (
          <Chip
            key={kind}
            role="radio"
            icon={icon}
            label={t(`create.${kind}`)}
            selected={kind === chosen}
            onPress={() => draft.set({ kind })}
          />
        ))}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles(() => ({ chips: { rowGap: 0 } }));
