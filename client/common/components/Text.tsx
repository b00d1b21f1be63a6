import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { makeStyles, useTheme, type TextVariant, type Theme, type Tone } from '@/common/theme';
import { fontFaces } from '@/common/theme/fonts';
import type { Weight } from '@/common/theme/typography';

export type InkProps = {
  color?: 'text' | 'secondary' | 'placeholder' | 'action' | 'danger' | 'onSolid';
  /** Takes the place of `color`. */
  tone?: Tone;
};

type TextProps = NativeTextProps & InkProps & { variant?: TextVariant; weight?: Weight; center?: boolean };

export function inkColor(theme: Theme, { color = 'text', tone }: InkProps): string {
  return tone ? theme.tones[tone].text : theme.colors[color];
}

export function Text({ variant = 'body', weight, color, tone, center, style, ...rest }: TextProps) {
  const theme = useTheme();
  const styles = useStyles();
  const role = theme.type[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={role.maxScale}
      style={[
        role.style,
        weight && fontFaces[weight],
        { color: inkColor(theme, { color, tone }) },
        center && styles.center,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = makeStyles(() => ({ center: { textAlign: 'center' } }));
