import { REQUEST_LIMITS } from '@schooldesk/contract/requests/rules';
import type { Device, RequestDetail } from '@schooldesk/contract/requests/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Icon, Inline, Picker, Pill, Text, toast } from '@/common/components';
import { errorMessage } from '@/common/errors';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { requestStrings } from '@/i18n/en/requests';
import { modelBesideName } from '@/modules/assets/looks';
import { deviceLabel } from '../looks';
import { type DeviceReturn, useHandOutDevice, useReturnDevice, useSpares } from '../services/api';
import { WorkPart } from './WorkPart';

function DeviceLine({ device, children }: { device: Device; children?: ReactNode }) {
  const styles = useStyles();
  const model = modelBesideName(device);
  return (
    <Inline gap="md" style={styles.line}>
      <Icon name="laptop-outline" size={24} color="secondary" />
      <View style={styles.words}>
        <Text>{deviceLabel(device)}</Text>
        {model ? (
          <Text variant="caption" color="secondary">
            {model}
          </Text>
        ) : null}
      </View>
      {children}
    </Inline>
  );
}

function ReturnButton({ id, device, how }: { id: string; device: Device; how: DeviceReturn }) {
  const { t } = useTranslation(requestStrings);
  const returning = useReturnDevice(how);
  return (
    <Button
      compact
      variant="tinted"
      label={t(`work.${how}`)}
      aria-label={t(`work.${how}Named`, { tag: device.tag })}
      busy={returning.isPending}
      onPress={() => returning.mutate({ params: { id }, body: { assetId: device.id } })}
    />
  );
}

export function DevicesToCollect({ request: { id, toCollect, canCollect } }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  if (toCollect.length === 0 && !canCollect) return null;
  return (
    <WorkPart title={t('work.toCollect')}>
      {toCollect.length === 0 && (
        <Text variant="bodySmall" color="secondary" style={styles.spaced}>
          {t('work.nothingToCollect')}
        </Text>
      )}
      {toCollect.map((device) => (
        <DeviceLine key={device.id} device={device}>
          {device.collected ? (
            <Pill tone="green" icon="checkmark" label={t('work.collected')} />
          ) : (
            canCollect && <ReturnButton how="checkIn" id={id} device={device} />
          )}
        </DeviceLine>
      ))}
    </WorkPart>
  );
}

export function UncollectedNotice({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const devices = request.toCollect.filter(({ collected }) => !collected).map(deviceLabel);
  if (devices.length === 0) return null;
  return <Banner icon="laptop-outline" message={t('record.uncollected', { devices: devices.join(', ') })} />;
}

function SparePicker({ id, onPick, onClose }: { id: string; onPick: (assetId: string) => void; onClose: () => void }) {
  const { t } = useTranslation(requestStrings);
  const [q, setQ] = useState('');
  const { data, error, isFetching } = useSpares(id, q);
  return (
    <Picker
      title={t('work.handOut')}
      options={(data?.items ?? []).map((spare) => ({
        value: spare.id,
        label: deviceLabel(spare),
        description: modelBesideName(spare),
      }))}
      loading={isFetching}
      emptyText={error ? errorMessage(error) : t('work.noSpares')}
      onSearch={(text) => setQ(text.slice(0, REQUEST_LIMITS.line))}
      onChange={onPick}
      onClose={onClose}
    />
  );
}

export function DevicesHandedOut({ request }: { request: RequestDetail }) {
  const { t } = useTranslation(requestStrings);
  const styles = useStyles();
  const { id, handedOut, canHandOut, requesterName, ticket } = request;
  const total = request.formData.quantity ?? 1;
  const [picking, setPicking] = useState(false);
  const handingOut = useHandOutDevice({
    onSuccess: () => toast.success(t('work.handedOutTo', { name: requesterName })),
  });
  if (handedOut.length === 0 && !canHandOut) return null;
  return (
    <WorkPart title={t('work.handedOut')} progress={t('work.handedOutCount', { done: handedOut.length, total })}>
      {handedOut.map((device) => (
        <DeviceLine key={device.id} device={device}>
          {canHandOut && ticket?.status !== 'resolved' && <ReturnButton how="takeBack" id={id} device={device} />}
        </DeviceLine>
      ))}
      {canHandOut && handedOut.length < total && (
        <Button
          compact
          variant="tinted"
          icon="add"
          label={t('work.handOut')}
          busy={handingOut.isPending}
          style={styles.spaced}
          onPress={() => setPicking(true)}
        />
      )}
      {picking && (
        <SparePicker
          id={id}
          onPick={(assetId) => handingOut.mutate({ params: { id }, body: { assetId } })}
          onClose={() => setPicking(false)}
        />
      )}
    </WorkPart>
  );
}

const useStyles = makeStyles(({ space, size }) => ({
  line: { minHeight: size.touch, marginTop: space.xs },
  words: { flex: 1 },
  spaced: { marginTop: space.sm },
}));
