import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { styleBy, useTheme, type TextVariant, type Theme, type Tone } from '@/common/theme';
import { fontFaces } from '@/common/theme/fonts';
import { typeRoles, type Weight } from '@/common/theme/typography';

export type InkProps = {
  color?: 'text' | 'secondary' | 'placeholder' | 'action' | 'danger' | 'onSolid';
  /** Takes the place of `color`. */
  tone?: Tone;
};

type TextProps = NativeTextProps & InkProps & { variant?: TextVariant; weight?: Weight; center?: boolean };

export function inkColor(theme: Theme, { color = 'text', tone }: InkProps): string {
  return tone ? theme.tones[tone].text : theme.colors[color];
}

const roleStyle = styleBy((variant: TextVariant) => typeRoles[variant].style);
const weightStyle = styleBy((weight: Weight) => fontFaces[weight]);
export const inkStyle = styleBy((color: string) => ({ color }));

export function Text({ variant = 'body', weight, color, tone, center, style, ...rest }: TextProps) {
  const ink = inkColor(useTheme(), { color, tone });
  return (
    <NativeText
      maxFontSizeMultiplier={typeRoles[variant].maxScale}
      style={[roleStyle(variant), weight && weightStyle(weight), inkStyle(ink), center && styles.center, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ center: { textAlign: 'center' } });
