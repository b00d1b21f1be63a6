import type { Invitations } from '@schooldesk/contract/users/schemas';
import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  Banner,
  Button,
  confirm,
  IconButton,
  Inline,
  ListItem,
  Screen,
  Stack,
  Text,
  useGutter,
} from '@/common/components';
import { formatDateTime } from '@/common/dates';
import { copyText } from '@/common/device/clipboard';
import { saveFile, SAVES_FOR_SURE } from '@/common/device/saveFile';
import { useDiscardGuard } from '@/common/forms';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { userStrings } from '@/i18n/en/users';

/** Unless they are mailed, the links exist only here, so leaving before any was copied or saved asks first. */
export function InvitationLinks({ made, onDone }: { made: Invitations; onDone: () => void }) {
  const { t } = useTranslation(userStrings);
  const { t: common } = useTranslation(commonStrings);
  const [isKept, setKept] = useState(made.mailed);
  const mayLeave = () =>
    confirm({ title: t('many.leave.title'), message: t('many.leave.message'), confirmLabel: t('many.leave.action') });
  useDiscardGuard(!isKept, undefined, mayLeave);
  const finish = async () => (isKept || (await mayLeave())) && onDone();
  const { items, skippedIds, expiresAt } = made;
  const csv = made.csv ?? '';
  const copy = (text: string) => copyText(text).then(() => setKept(true));
  const download = () =>
    saveFile({ name: 'invitations.csv', mimeType: 'text/csv', content: new TextEncoder().encode(csv) }).then(
      () => SAVES_FOR_SURE && setKept(true),
      toastFailure,
    );
  return (
    <Screen
      readable
      scroll={false}
      title={t('many.links', { count: items.length })}
      toolbar={
        <Stack gap="sm">
          <Text>
            {t(made.mailed ? 'many.mailedLead' : 'many.linksLead', { when: formatDateTime(expiresAt ?? '') })}
          </Text>
          {skippedIds.length > 0 && <Banner message={t('many.skipped', { count: skippedIds.length })} />}
          <Inline wrap>
            <Button compact icon="download-outline" label={t('many.download')} onPress={download} />
            <Button
              compact
              variant="tinted"
              icon="copy-outline"
              label={t('many.copyAll')}
              onPress={() => copy(csv.trim())}
            />
          </Inline>
        </Stack>
      }
      footer={<Button variant="tinted" label={common('done')} onPress={finish} />}
    >
      <LinkList items={items} onCopy={copy} />
    </Screen>
  );
}

function LinkList({ items, onCopy }: { items: Invitations['items']; onCopy: (url: string) => unknown }) {
  const { t } = useTranslation(userStrings);
  return (
    <FlatList
      data={items}
      initialNumToRender={20}
      windowSize={7}
      contentContainerStyle={useGutter()}
      renderItem={({ item: { name, email, url } }) => (
        <ListItem
          title={name}
          subtitle={email}
          trailing={
            <IconButton icon="copy-outline" label={t('many.copyOne', { name })} onPress={() => onCopy(url ?? '')} />
          }
        />
      )}
    />
  );
}
