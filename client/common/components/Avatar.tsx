import { View } from 'react-native';
import { makeStyles, styleBy } from '@/common/theme';
import { square } from './shapes';
import { Text } from './Text';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0] ?? '');
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

const lettering = styleBy((size: number) => ({ fontSize: Math.max(size * 0.4, 11), lineHeight: size }));

export function Avatar({ name, size = 24, testID }: { name: string; size?: number; testID?: string }) {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={name} testID={testID} style={[styles.disc, square(size)]}>
      <Text variant="labelSmall" tone="indigo" allowFontScaling={false} style={lettering(size)}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ tones, radius }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full, backgroundColor: tones.grey.tint },
}));
