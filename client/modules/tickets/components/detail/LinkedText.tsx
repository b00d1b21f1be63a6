import { Text } from '@/common/components';
import { linkProps } from '@/common/device/links';
import { makeStyles } from '@/common/theme';
import { splitAtLinks } from '../../services/detail/links';

/** What someone wrote, as plain text whose addresses can be pressed. */
export function LinkedText({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Text selectable>
      {splitAtLinks(text).map(({ text: piece, url }, index) =>
        url ? (
          <Text key={index} role="link" color="action" style={styles.link} {...linkProps(url)}>
            {piece}
          </Text>
        ) : (
          piece
        ),
      )}
    </Text>
  );
}

const useStyles = makeStyles(() => ({ link: { textDecorationLine: 'underline' } }));
