import { useIsFocused } from '@react-navigation/native';
import { LOOKUP_LIMITS } from '@schooldesk/contract/lookup/rules';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { IconButton, isSheetOpen, SearchField } from '@/common/components';
import { useKeyDown, useShortcuts } from '@/common/keyboard';
import { useTranslation } from '@/i18n';
import { assetStrings } from '@/i18n/en/assets';
import { lookupStrings } from '@/i18n/en/lookup';

type LookupFieldProps = {
  value: string;
  onType: (text: string) => void;
  onSubmit: (text: string) => void;
  onScan: () => void;
};

/** The search box. A USB scanner is a keyboard, so what it types lands here, and each scan replaces the last. */
export function LookupField({ value, onType, onSubmit, onScan }: LookupFieldProps) {
  const { t } = useTranslation(lookupStrings);
  const { t: assets } = useTranslation(assetStrings);
  const field = useRef<TextInput>(null);
  const onScreen = useIsFocused();
  const [selection, setSelection] = useState<{ start: number; end: number }>();

  useShortcuts({ '/': () => field.current?.focus() });
  useKeyDown((key, typing) => {
    if (!onScreen || typing || isSheetOpen() || !/^[\p{L}\p{N}]$/u.test(key)) return false;
    field.current?.focus();
    onType(key);
    return true;
  });

  return (
    <SearchField
      ref={field}
      label={t('search')}
      placeholder={t('searchHint')}
      maxLength={LOOKUP_LIMITS.query}
      shortcut="/"
      value={value}
      selection={selection}
      onSelectionChange={({ nativeEvent: { selection: shown } }) => {
        // Stops controlling the selection once all the text is selected. An event from the last keystroke can arrive
        // before that.
        if (shown.start !== shown.end) setSelection(undefined);
      }}
      onChangeText={(text) => {
        setSelection(undefined);
        onType(text);
      }}
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => {
        setSelection({ start: 0, end: nativeEvent.text.length });
        onSubmit(nativeEvent.text);
      }}
      trailing={<IconButton icon="barcode-outline" label={assets('scan.action')} color="action" onPress={onScan} />}
    />
  );
}
