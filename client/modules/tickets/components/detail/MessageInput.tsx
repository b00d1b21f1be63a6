import { type Ref, useId, useRef, useState } from 'react';
import { TextInput, useWindowDimensions, View } from 'react-native';
import { KeyHint, Text } from '@/common/components';
import { forgetTap } from '@/common/components/secondTap';
import { useGrowing, useSpokenAlert } from '@/common/components/platform';
import { resumeKeys } from '@/common/keyboard/keys';
import { makeStyles, space, useLayout, useTheme } from '@/common/theme';
import { type Chord, chordOf } from '../../services/detail/platform';

interface MessageInputProps {
  label: string;
  value: string;
  internal: boolean;
  /** The key that starts this kind of message. */
  shortcut?: string;
  error?: string;
  onChangeText: (text: string) => void;
  onChord: (chord: Chord) => void;
  ref: Ref<TextInput>;
}

/** Below this, as on a Chromebook, the field is as modest as on a phone. */
const TALL = 760;

const heightOf = (lines: number) => lines * space.xl + space.xl;

/** Looks like the message that it will become, and stops growing while there is still room for the thread. */
export function MessageInput({
  label,
  value,
  internal,
  shortcut,
  error,
  onChangeText,
  onChord,
  ref,
}: MessageInputProps) {
  const styles = useStyles();
  const { colors, tones, type } = useTheme();
  const tall = useWindowDimensions().height >= TALL;
  const { roomy } = useLayout();
  const errorId = useId();
  useSpokenAlert(error);
  // iOS types the key that leaves the field, whatever the handler says.
  const leaving = useRef(false);
  const [focused, setFocused] = useState(false);
  const [least, most] = roomy && tall ? [2, 8] : [1, 4];
  const growing = useGrowing(value);
  const description = { 'aria-invalid': Boolean(error), 'aria-describedby': error && errorId };
  const edge = error ? colors.danger : internal ? tones.amber.solid : focused ? colors.action : colors.border;
  return (
    <>
      <View>
        <TextInput
          ref={ref}
          multiline
          testID="composer"
          aria-label={label}
          accessibilityHint={error}
          placeholder={label}
          placeholderTextColor={internal ? tones.amber.text : colors.placeholder}
          maxFontSizeMultiplier={type.body.maxScale}
          value={value}
          onChange={forgetTap}
          onChangeText={(text) => leaving.current || onChangeText(text)}
          onFocus={() => {
            leaving.current = false;
            setFocused(true);
          }}
          onBlur={() => {
            setFocused(false);
            resumeKeys();
          }}
          onKeyPress={(event) => {
            const chord = chordOf(event);
            leaving.current = chord === 'leave';
            if (!chord) return;
            event.preventDefault();
            onChord(chord);
          }}
          style={[
            styles.input,
            internal && styles.note,
            { minHeight: heightOf(least), maxHeight: heightOf(most), borderColor: edge },
            { outlineColor: edge, outlineWidth: focused ? 2 : 0 },
          ]}
          {...growing}
          {...description}
        />
        {shortcut && !focused && !value ? <KeyHint label={shortcut} style={styles.shortcut} /> : null}
      </View>
      {error ? (
        <Text id={errorId} role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors, tones, radius, type }) => ({
  input: {
    ...type.body.style,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + space.xxs,
    borderWidth: 1,
    borderRadius: radius.control,
    outlineStyle: 'solid',
    outlineOffset: -1,
    color: colors.text,
    backgroundColor: colors.card,
    textAlignVertical: 'top',
  },
  shortcut: { position: 'absolute', top: space.md, right: space.md, pointerEvents: 'none' },
  note: { borderStyle: 'dashed', backgroundColor: tones.amber.tint },
}));
