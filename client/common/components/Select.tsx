import { useState, type Ref } from 'react';
import type { View } from 'react-native';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { Button } from './Button';
import { Chip } from './Chip';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Picker, type OptionSource, type Selection } from './Picker';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ChoiceProps<Value> = OptionSource<Value> & {
  /** Names the value when `options` may not hold it, as with a remote search. */
  valueLabel?: string;
  /** Offers Clear while something is chosen. */
  onClear?: () => void;
  /** For options that are fetched only once they are wanted. */
  onOpen?: () => void;
  testID?: string;
};

function useChoice<Value>(props: Selection<Value> & ChoiceProps<Value> & { label: string }) {
  const { t } = useTranslation(commonStrings);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = props.options.filter(({ value }) =>
    props.multiple ? props.value.includes(value) : props.value === value,
  );
  const labels = props.valueLabel ? [props.valueLabel] : chosen.map(({ label }) => label);
  const clear = () => {
    props.onClear?.();
    close();
  };
  const footer = props.onClear && labels.length > 0 && (
    <>
      {props.multiple && <Button label={t('done')} onPress={close} />}
      <Button variant="tinted" label={t('clear')} onPress={clear} />
    </>
  );
  return {
    labels,
    trigger: {
      'aria-label': labels.length ? t('labelled', { label: props.label, value: labels.join(', ') }) : props.label,
      'aria-expanded': open,
      testID: props.testID,
      onPress() {
        setOpen(true);
        props.onOpen?.();
      },
    },
    picker: (
      <Picker
        {...props}
        testID={undefined}
        visible={open}
        title={props.label}
        onClose={close}
        footer={footer || undefined}
      />
    ),
  };
}

export type SelectLook = FieldProps & { placeholder?: string; ref?: Ref<View> };

/** A field that opens a `Picker`. */
export function Select<Value>(props: Selection<Value> & ChoiceProps<Value> & SelectLook) {
  const { t } = useTranslation(commonStrings);
  const { label, error, hint, optional, bare, style, placeholder = t('field.choose'), ref } = props;
  const outline = useInputStyles();
  const { labels, trigger, picker } = useChoice(props);
  return (
    <Field {...{ label, error, hint, optional, bare, style }}>
      <Touchable
        ref={ref}
        style={[outline.box, outline.padded, bare && outline.bare, Boolean(error) && outline.invalid]}
        {...trigger}
      >
        <Text color={labels.length ? 'text' : 'placeholder'} numberOfLines={2} style={outline.value}>
          {labels.join(', ') || placeholder}
        </Text>
        <Icon name="chevron-down" size={18} color="secondary" />
      </Touchable>
      {picker}
    </Field>
  );
}

/** A chip that opens a `Picker`. It shows its label until something is chosen, and then fills and shows the choice. */
export function FilterChip<Value>(props: Selection<Value> & ChoiceProps<Value> & { label: string; active?: boolean }) {
  const { labels, trigger, picker } = useChoice(props);
  const [first = props.label, ...others] = labels;
  return (
    <>
      <Chip
        dropdown
        label={others.length ? `${first} +${String(others.length)}` : first}
        selected={props.active ?? labels.length > 0}
        {...trigger}
      />
      {picker}
    </>
  );
}
