import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { makeStyles } from '@/common/theme';
import { lightColors } from '@/common/theme/colors';

const PICTURE_SIZE = 200;

/** Dark on light in both themes, since many scanners cannot read the reverse. Not in the index, which loads at start-up. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const styles = useStyles();
  const { data, size } = encode(text, { border: 3 });
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={styles.picture}>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={lightColors.card} />
        <Path d={squares.join('')} fill={lightColors.text} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  picture: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.well },
}));
