import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Inline, Text } from '@/common/components';
import { makeStyles } from '@/common/theme';
import { LinkedText } from '@/modules/tickets/components/detail/LinkedText';

type CommentProps = { author: string; when: string; body: string; children?: ReactNode };

export function Comment({ author, when, body, children }: CommentProps) {
  const styles = useStyles();
  return (
    <View style={styles.comment} testID="request-comment">
      <Inline wrap>
        <Avatar name={author} />
        <Text variant="label" weight="semibold" numberOfLines={1} style={styles.author}>
          {author}
        </Text>
        <Text variant="caption" color="secondary">
          {when}
        </Text>
      </Inline>
      <LinkedText text={body} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  comment: { gap: space.xs, padding: space.md, borderRadius: radius.row, backgroundColor: colors.well },
  author: { flexGrow: 1, flexShrink: 1 },
}));
