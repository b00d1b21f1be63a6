import { WORKS_TICKETS } from '@schooldesk/contract/tickets/rules';
import { pick } from 'es-toolkit';
import { View } from 'react-native';
import { Inline, Sheet, Stack, Text, Toggle } from '@/common/components';
import { useShortcutsEnabled } from '@/common/keyboard';
import { useAllows } from '@/common/session/access';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { ticketStrings } from '@/i18n/en/tickets';
import { BULK_KEYS, LIST_KEYS, namesOf, PANE_KEYS, TICKET_KEYS } from '../services/keyMap';

const COMPOSER_KEYS = { sendAndResolve: ticketStrings.t('keys.sendAndResolveKey') };

type KeyName = keyof (typeof LIST_KEYS &
  typeof TICKET_KEYS &
  typeof PANE_KEYS &
  typeof BULK_KEYS &
  typeof COMPOSER_KEYS);

const meaningOf = (name: KeyName) => ticketStrings.t(`keys.does.${name}`);

function Group<Name extends KeyName>({ title, keys }: { title: string; keys: Record<Name, string> }) {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Text variant="overline" color="secondary" role="heading">
        {title}
      </Text>
      {namesOf(keys).map((name) => (
        <Inline key={name}>
          <Text variant="bodySmall" style={styles.meaning}>
            {meaningOf(name)}
          </Text>
          <View style={styles.key}>
            <Text variant="labelSmall">{keys[name]}</Text>
          </View>
        </Inline>
      ))}
    </Stack>
  );
}

export function KeysSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(ticketStrings);
  const styles = useStyles();
  const works = useAllows(WORKS_TICKETS);
  const [enabled, setEnabled] = useShortcutsEnabled();
  const { mark, ...listKeys } = LIST_KEYS;
  const ticketKeys = { ...TICKET_KEYS, ...COMPOSER_KEYS, ...PANE_KEYS };
  return (
    <Sheet large title={t('keys.title')} onClose={onClose}>
      <Toggle label={t('keys.enabled')} hint={t('keys.enabledHint')} value={enabled} onChange={setEnabled} />
      <View style={styles.groups}>
        <Stack gap="xl" style={styles.column}>
          <Group title={t('keys.group.list')} keys={listKeys} />
          {works && <Group title={t('keys.group.selection')} keys={{ mark, ...BULK_KEYS }} />}
        </Stack>
        <View style={styles.column}>
          <Group
            title={t('keys.group.ticket')}
            keys={works ? ticketKeys : pick(ticketKeys, ['reply', 'send', 'pin', 'switchPane'])}
          />
        </View>
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xxl, marginTop: space.sm },
  column: { flexGrow: 1, flexBasis: 240 },
  meaning: { flex: 1 },
  key: {
    alignItems: 'center',
    minWidth: space.xl,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
}));
