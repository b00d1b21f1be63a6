import { isSafeLink } from '@schooldesk/contract/knowledge/rules';
import { Fragment } from 'react';
import { View, type TextStyle } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { Inline, Stack, Text } from '@/common/components';
import { linkProps } from '@/common/device/links';
import type { TextVariant } from '@/common/theme';
import { AttachedImage, type ShownFile } from '@/modules/attachments';

const VARIANTS: Record<string, TextVariant> = {
  heading1: 'heading',
  heading2: 'heading',
  heading3: 'subheading',
  heading4: 'rowTitle',
  heading5: 'rowTitle',
  heading6: 'rowTitle',
  th: 'rowTitle',
  td: 'bodySmall',
};

const variantIn = (parents: ASTNode[]) => parents.map(({ type }) => VARIANTS[type]).find(Boolean);
const attribute = ({ attributes }: ASTNode, name: string) => String(attributes[name] ?? '');

const childrenOnly: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;

const heading = (level: number): RenderFunction =>
  function Heading(node, children, _parents, styles: { heading: object }) {
    return (
      <View key={node.key} role="heading" style={styles.heading} {...{ 'aria-level': level }}>
        {children}
      </View>
    );
  };

const list: RenderFunction = (node, children) => (
  <Stack key={node.key} role="list" gap="xs">
    {children}
  </Stack>
);

const codeBlock: RenderFunction = (node, _children, _parents, styles: { fence: TextStyle }) => (
  <Text key={node.key} selectable variant="code" style={styles.fence}>
    {node.content.trimEnd()}
  </Text>
);

/** The library's own rules load images from any host, follow any link and give nothing a role. */
export const rulesFor = (files: readonly ShownFile[]): RenderRules => ({
  image: (node) => (
    <AttachedImage key={node.key} src={attribute(node, 'src')} alt={attribute(node, 'alt')} files={files} />
  ),
  link(node, children, parents, styles: { link: TextStyle }) {
    const href = attribute(node, 'href');
    if (!isSafeLink(href)) return childrenOnly(node, children, parents, styles);
    return (
      <Text
        key={node.key}
        role="link"
        variant={variantIn(parents)}
        color="action"
        style={styles.link}
        {...linkProps(href)}
      >
        {children}
      </Text>
    );
  },
  // A link round a picture: pressing the picture opens the viewer instead.
  blocklink: childrenOnly,

  textgroup: (node, children, parents) => (
    <Text key={node.key} selectable variant={variantIn(parents)}>
      {children}
    </Text>
  ),
  text: (node) => node.content,
  text_special: (node) => node.content,
  softbreak: () => '\n',
  // It ends a group of text, and the next group starts on a new line anyway.
  hardbreak: () => null,
  fence: codeBlock,
  code_block: codeBlock,

  // The article's title is the first level.
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, heading(Math.max(2, level))])),

  bullet_list: list,
  ordered_list: list,
  list_item(node, children, [parent], styles: { list_item: object; marker: TextStyle }) {
    const first = Number(parent?.attributes.start ?? 1);
    return (
      <Inline key={node.key} role="listitem" style={styles.list_item}>
        <Text color="secondary" style={styles.marker}>
          {parent?.type === 'ordered_list' ? `${first + node.index}.` : '•'}
        </Text>
        <Stack grow gap="xs">
          {children}
        </Stack>
      </Inline>
    );
  },
});
