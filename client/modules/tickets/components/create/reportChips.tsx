import { CATEGORY_KINDS } from '@schooldesk/contract/schools/rules';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip, ChipRow, Inline, Stack, Text } from '@/common/components';
import { joinWithDots } from '@/common/text';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { CategoryChips } from '@/modules/schools/components/CategoryChips';
import { useCategories } from '@/modules/schools/hooks/useCategories';
import type { NewTicketState } from '../../hooks/useNewTicket';

const KIND_ICONS = { it: 'laptop-outline', facilities: 'construct-outline' } as const;

/** On a shorter phone, several lines of categories would push the rest of the form out of sight. */
const TALL_ENOUGH_TO_WRAP = 720;

function ChipLine({ label, role, children }: { label: string; role: 'group' | 'radiogroup'; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Inline wrap role={role} aria-label={label} style={styles.line}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {children}
    </Inline>
  );
}

/** IT or facilities, where the desk has both, and the categories of that kind. The server finds the queue. */
export function Topic({ ticket: { draft, body, queues, queue } }: { ticket: NewTicketState }) {
  const { t } = useTranslation(ticketStrings);
  const categories = useCategories().active;
  const { height } = useWindowDimensions();
  // A mouse cannot swipe, so on a wide screen chips always wrap.
  const wraps = useLayout().wide || height >= TALL_ENOUGH_TO_WRAP;
  const setUp = [...queues, ...categories].map(({ kind }) => kind);
  const implied = categories.find(({ id }) => id === body.categoryId)?.kind ?? queue?.kind;
  const chosen = body.kind ?? CATEGORY_KINDS.find((kind) => kind === implied) ?? 'it';
  const chips = (
    <CategoryChips
      kind={chosen}
      value={body.categoryId}
      onChange={(category) => draft.set({ categoryId: category?.id ?? null, kind: chosen })}
    />
  );
  return (
    <>
      {setUp.includes('facilities') && (
        <ChipLine role="radiogroup" label={t('create.kind')}>
          {CATEGORY_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              tone="violet"
              icon={KIND_ICONS[kind]}
              label={t(`create.${kind}`)}
              selected={kind === chosen}
              onPress={() => kind !== chosen && draft.set({ kind, categoryId: null })}
            />
          ))}
        </ChipLine>
      )}
      {wraps ? chips : <ChipRow bleed>{chips}</ChipRow>}
    </>
  );
}

export function OwnDevices({ ticket: { draft, body, devices } }: { ticket: NewTicketState }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const { wide } = useLayout();
  if (devices.length === 0) return null;
  const chips = devices.map((device) => (
    <Chip
      key={device.id}
      label={joinWithDots(device.name, device.tag)}
      selected={device.id === body.assetId}
      onPress={() => draft.set({ asset: device.id === body.assetId ? null : { ...device, location: null } })}
    />
  ));
  return (
    <Inline role="group" aria-label={t('create.device')} style={styles.devices}>
      <Text variant="label" style={styles.label}>
        {t('create.device')}
      </Text>
      <Stack grow>
        {wide ? (
          <Inline wrap style={styles.line}>
            {chips}
          </Inline>
        ) : (
          <ChipRow>{chips}</ChipRow>
        )}
      </Stack>
    </Inline>
  );
}

const useStyles = makeStyles(({ space }) => ({
  devices: { marginTop: space.sm },
  line: { rowGap: 0 },
  label: { minWidth: 72 },
}));
