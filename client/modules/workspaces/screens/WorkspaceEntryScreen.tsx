import { Banner, Button, IconButton, Inline, ListItem, Stack, Text, TextField } from '@/common/components';
import { makeStyles, useLayout } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { workspaceStrings } from '@/i18n/en/workspaces';
import { SignInLayout } from '@/modules/auth/components/SignInLayout';
import { useWorkspaceEntry } from '../hooks/useWorkspaceEntry';
import type { RecentWorkspace } from '../services/recent';

export function WorkspaceEntryScreen() {
  const { t } = useTranslation(workspaceStrings);
  const { typed, type, open, busy, error, hints, recent, forget } = useWorkspaceEntry();
  const { wide } = useLayout();
  return (
    <SignInLayout title={t('title')} lead={t('lead')} testID="workspace-entry">
      {hints?.needsSetup && <Banner message={t('needsSetup')} />}
      <TextField
        label={t('address')}
        placeholder={t('example')}
        value={typed}
        error={error}
        autoFocus={wide}
        inputMode="url"
        blurOnSubmit={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={() => void open(typed)}
      />
      <Button label={t('continue')} busy={busy} onPress={() => open(typed)} />
      {hints?.demo && <Shortcuts title={t('demo')} workspaces={[hints.demo]} onOpen={open} />}
      {recent.length > 0 && <Shortcuts title={t('recent')} workspaces={recent} onOpen={open} onForget={forget} />}
    </SignInLayout>
  );
}

type ShortcutsProps = {
  title: string;
  workspaces: RecentWorkspace[];
  onOpen: (address: string) => unknown;
  onForget?: (address: string) => unknown;
};

function Shortcuts({ title, workspaces, onOpen, onForget }: ShortcutsProps) {
  const { t } = useTranslation(workspaceStrings);
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.group}>
      <Text variant="overline" color="secondary">
        {title}
      </Text>
      {workspaces.map(({ address, displayName }) => (
        <Inline key={address} gap="xs">
          <ListItem
            icon="school-outline"
            title={displayName}
            subtitle={address}
            style={styles.shortcut}
            onPress={() => onOpen(address)}
          />
          {onForget && (
            <IconButton
              icon="close"
              color="secondary"
              label={t('forget', { name: displayName })}
              onPress={() => onForget(address)}
            />
          )}
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  group: { marginTop: space.lg },
  shortcut: { flex: 1, borderRadius: radius.row, backgroundColor: colors.well },
}));
