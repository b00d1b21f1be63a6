import { READS_ASSETS } from '@schooldesk/contract/assets/rules';
import type { Asset } from '@schooldesk/contract/assets/schemas';
import { useState } from 'react';
import { Button, Field, Icon, Picker, Text, Touchable } from '@/common/components';
import { useInputStyles, type FieldProps } from '@/common/components/Field';
import { errorMessage } from '@/common/errors';
import { useKeyDown } from '@/common/keyboard';
import { useAllows } from '@/common/session/access';
import { joinWithDots } from '@/common/text';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { commonStrings } from '@/i18n/en/common';
import { isAsset, useScanToOpen } from '@/modules/lookup/hooks/useScanToOpen';
import type { AssetSummary } from '@/modules/lookup/services/savedRecords';
import { modelBesideName } from '../looks';
import { ScanSheet } from './ScanSheet';

export type PickedAsset = Pick<Asset, 'id' | 'tag' | 'name' | 'location'>;

type SheetProps = {
  onPick: (asset: PickedAsset) => void;
  onClose: () => void;
  /** Offers Clear. */
  onClear?: () => void;
  title?: string;
  /** Listed until something is typed. Every option then says what state its asset is in. */
  offer?: { assets?: Asset[]; loading: boolean; emptyText: string };
};

/** Finds an asset by typing or scanning, offline too. */
export function AssetPickerSheet({ visible = true, ...sheet }: SheetProps & { visible?: boolean }) {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ onPick, onClose, onClear, offer, title = assetStrings.t('choose') }: SheetProps) {
  const { t } = useTranslation(assetStrings);
  const { t: common } = useTranslation(commonStrings);
  const [scanning, setScanning] = useState(false);
  const pick = ({ id, tag, name, location }: PickedAsset) => onPick({ id, tag, name, location });
  const { lookup, text, type, submit } = useScanToOpen((match) => {
    if (isAsset(match)) pick(match);
    onClose();
  }, 'assets');
  // A USB scanner presses Enter before there is an option to pick.
  useKeyDown((key) => {
    if (key === 'Enter' && lookup.loading) submit(text);
    return false;
  });
  if (scanning) return <ScanSheet onScan={submit} onClose={() => setScanning(false)} />;

  const offered = text.trim() ? undefined : offer;
  const assets: AssetSummary[] = (offered ?? lookup.data)?.assets ?? [];
  const noMatch = lookup.error ? errorMessage(lookup.error) : t(text.trim() ? 'noMatch' : 'searchHint');
  const clear = () => {
    onClear?.();
    onClose();
  };
  return (
    <Picker
      title={title}
      options={assets.map((asset) => ({
        value: asset.id,
        label: joinWithDots(asset.tag, asset.name),
        description: joinWithDots(offer && modelBesideName(asset), asset.location, asset.assignedPersonName),
        detail: offer && asset.status && t(`statuses.${asset.status}`),
      }))}
      onSearch={type}
      loading={(offered ?? lookup).loading}
      emptyText={offered?.emptyText ?? noMatch}
      onChange={(id) => assets.filter((asset) => asset.id === id).forEach(pick)}
      onClose={onClose}
      footer={
        <>
          <Button variant="tinted" icon="barcode-outline" label={t('scan.action')} onPress={() => setScanning(true)} />
          {onClear && <Button variant="text" label={common('clear')} onPress={clear} />}
        </>
      }
    />
  );
}

type AssetPickerProps = FieldProps & {
  value: PickedAsset | null | undefined;
  onChange: (asset: PickedAsset | null) => void;
  testID?: string;
};

/** A form field for an asset. It draws nothing for a user who may not look up assets. */
export function AssetPicker({ value, onChange, testID, ...field }: AssetPickerProps) {
  const { t } = useTranslation(assetStrings);
  const { t: common } = useTranslation(commonStrings);
  const outline = useInputStyles();
  const [open, setOpen] = useState(false);
  if (!useAllows(READS_ASSETS)) return null;
  const chosen = value && joinWithDots(value.tag, value.name, value.location);
  return (
    <Field {...field}>
      <Touchable
        aria-label={chosen ? common('labelled', { label: field.label, value: chosen }) : field.label}
        aria-expanded={open}
        testID={testID}
        onPress={() => setOpen(true)}
        style={[outline.box, outline.padded, field.bare && outline.bare, Boolean(field.error) && outline.invalid]}
      >
        <Text color={chosen ? 'text' : 'placeholder'} numberOfLines={2} style={outline.value}>
          {chosen ?? t('choose')}
        </Text>
        <Icon name="search-outline" size={18} color="secondary" />
      </Touchable>
      <AssetPickerSheet
        visible={open}
        title={field.label}
        onPick={onChange}
        onClear={value ? () => onChange(null) : undefined}
        onClose={() => setOpen(false)}
      />
    </Field>
  );
}
