import { useMemo } from 'react';
import Markdown, { MarkdownIt, type MarkdownParser } from 'react-native-markdown-display';
import { makeStyles } from '@/common/theme';
import { fontFaces } from '@/common/theme/fonts';
import type { ShownFile } from '@/modules/attachments';
import { rulesFor } from './rules';

// HTML stays text, and so do the dashes and quotes of a command. The library ships no types for its parser.
const parser = (MarkdownIt as (options: object) => MarkdownParser)({ html: false, typographer: false });

export function ArticleBody({ source, files }: { source: string; files: readonly ShownFile[] }) {
  const styles = useStyles();
  const rules = useMemo(() => rulesFor(files), [files]);
  return (
    <Markdown markdownit={parser} mergeStyle={false} style={styles} rules={rules}>
      {source}
    </Markdown>
  );
}

// Keyed by the library's names for the parts of a document. Those left out keep its styles, which have no colours.
const useStyles = makeStyles(({ colors, space, radius, size, type }) => {
  const cell = { flex: 1, padding: space.sm };
  return {
    body: { gap: space.md },
    paragraph: {},
    heading: { marginTop: space.sm },
    strong: fontFaces.semibold,
    link: { textDecorationLine: 'underline' },
    code_inline: { ...type.code.style, backgroundColor: colors.well },
    fence: { padding: space.md, borderRadius: radius.well, backgroundColor: colors.well },
    blockquote: {
      gap: space.sm,
      padding: space.md,
      borderLeftWidth: size.edge,
      borderLeftColor: colors.action,
      borderRadius: radius.well,
      backgroundColor: colors.well,
    },
    list_item: { alignItems: 'flex-start' },
    marker: { minWidth: space.page, textAlign: 'right' },
    hr: { height: 1, backgroundColor: colors.divider },
    table: {
      overflow: 'hidden',
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.divider,
      borderRadius: radius.control,
    },
    thead: { backgroundColor: colors.well },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
    th: cell,
    td: cell,
  };
});
