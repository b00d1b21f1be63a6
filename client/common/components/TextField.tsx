import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { resumeKeys } from '@/common/keyboard/keys';
import { makeStyles, useTheme } from '@/common/theme';
import { useTranslation } from '@/i18n';
import { commonStrings } from '@/i18n/en/common';
import { IconButton } from './Button';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { KeyHint } from './Pill';
import { useGrowing, useTypedText } from './platform';
import { forgetTap } from './secondTap';

export type TextFieldProps = Omit<TextInputProps, 'style' | 'secureTextEntry'> &
  FieldProps & {
    secure?: boolean;
    /** The least height of a multiline field, in lines. */
    lines?: number;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

const MAX_LINES = 12;

export function TextField(props: TextFieldProps) {
  const { t } = useTranslation(commonStrings);
  const {
    label,
    error,
    hint,
    optional,
    bare,
    style,
    secure,
    lines = 4,
    icon,
    trailing,
    onFocus,
    onBlur,
    ...input
  } = props;
  const { colors, space, type } = useTheme();
  const styles = useStyles();
  const outline = useInputStyles();
  const noteId = useId();
  const typed = useTypedText(input);
  const growing = useGrowing(input.value);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const heightOf = (count: number) => count * space.xl + space.page;
  const description = { 'aria-invalid': Boolean(error), 'aria-describedby': (error ?? hint) ? noteId : undefined };
  return (
    <Field {...{ label, error, hint, optional, bare, style, noteId }}>
      <View style={[outline.box, bare && outline.bare, focused && outline.focused, Boolean(error) && outline.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={type.body.maxScale}
          secureTextEntry={secure && !revealed}
          {...(secure && { autoCapitalize: 'none', autoCorrect: false })}
          {...(input.multiline && growing)}
          {...description}
          onChange={forgetTap}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            resumeKeys();
            onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && [
              styles.multiline,
              { minHeight: heightOf(lines), maxHeight: heightOf(Math.max(lines, MAX_LINES)) },
            ],
          ]}
          {...input}
          {...typed}
        />
        {secure && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'field.conceal' : 'field.reveal')}
            color="secondary"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

type SearchFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  value: string;
  onChangeText: (text: string) => void;
  /** The key that focuses it, shown on wide screens. */
  shortcut?: string;
};

export function SearchField({ shortcut, trailing, ...field }: SearchFieldProps) {
  const { t } = useTranslation(commonStrings);
  const styles = useStyles();
  return (
    <TextField
      bare
      icon="search-outline"
      role="searchbox"
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        <>
          {field.value ? (
            <IconButton
              icon="close-circle"
              label={t('clear')}
              color="secondary"
              style={styles.clear}
              onPress={() => field.onChangeText('')}
            />
          ) : (
            shortcut && <KeyHint label={shortcut} style={styles.shortcut} />
          )}
          {trailing}
        </>
      }
      {...field}
    />
  );
}

const useStyles = makeStyles(({ colors, space, type }) => ({
  input: {
    ...type.body.style,
    // iOS draws a single line off centre when it has a line height.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { lineHeight: space.xl, paddingVertical: space.sm + space.xxs, textAlignVertical: 'top' },
  icon: { paddingLeft: space.md, marginRight: -space.xs },
  clear: { marginVertical: -1 },
  shortcut: { marginRight: space.md },
}));
