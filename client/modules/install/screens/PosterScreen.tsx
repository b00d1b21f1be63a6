import { serverUrl } from '@/common/api/client';
import { Banner, Button, Card, Screen, Stack, Text } from '@/common/components';
import { QrCode } from '@/common/components/QrCode';
import { usePrinter } from '@/common/device/printer';
import { useAccount } from '@/common/session/access';
import { toastFailure } from '@/common/toastFailure';
import { useTranslation } from '@/i18n';
import { installStrings } from '@/i18n/en/install';
import { isOnlyThisDevice, paperOf, posterOf } from '../services/poster';

export function PosterScreen() {
  const { t } = useTranslation(installStrings);
  const url = serverUrl();
  const poster = posterOf(url, useAccount().workspace);
  const print = usePrinter(paperOf(poster));
  return (
    <Screen readable title={t('poster.title')}>
      {isOnlyThisDevice(url) && <Banner message={t('poster.local', { url })} />}
      <Button icon="print-outline" label={t('poster.print')} onPress={() => print().catch(toastFailure)} />
      <Card>
        <Text center variant="heading">
          {poster.heading}
        </Text>
        <Text center>{poster.lead}</Text>
        <QrCode text={url} label={t('poster.picture', { url })} />
        <Stack gap="xs">
          {poster.notes.map((note) => (
            <Text key={note} center selectable variant="bodySmall" color="secondary">
              {note}
            </Text>
          ))}
        </Stack>
      </Card>
    </Screen>
  );
}
