import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { useSpokenAlert } from './platform';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  error?: string;
  hint?: string;
  optional?: boolean;
  /** Keeps the label for screen readers only, and reserves no error line. */
  bare?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A label, a control, and a reserved line for the error, so that a form doesn't jump when one appears. */
export function Field({
  label,
  error,
  hint,
  optional,
  bare,
  style,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  useSpokenAlert(error);
  return (
    <View style={[styles.field, style]}>
      {!bare && <Text variant="label">{optional ? t('field.optional', { label }) : label}</Text>}
      {children}
      {(!bare || Boolean(error)) && (
        <Text
          id={noteId}
          variant="caption"
          color={error ? 'danger' : 'secondary'}
          role={error ? 'alert' : undefined}
          style={[styles.note, Boolean(hint) && styles.hinted]}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  field: { gap: space.xs },
  note: { minHeight: space.lg },
  // This gap keeps a hint closer to its own field than to the next label.
  hinted: { marginBottom: space.sm },
}));

/** The outline that every input shares. */
export const useInputStyles = makeStyles(({ colors, space, radius, size }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.input,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  bare: { minHeight: size.touch },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.danger },
  padded: { gap: space.sm, paddingHorizontal: space.md },
  value: { flex: 1 },
}));
