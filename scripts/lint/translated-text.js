import { literalsOf } from './literals.js';

/** Attributes whose value people read or hear. */
const spokenAttribute =
  /^(title|subtitle|label|placeholder|message|description|hint|alt|aria-label|accessibilityLabel|accessibilityHint)$/;

/** Punctuation, digits and single letters, such as a key's name, read the same in any language. */
const hasWord = (value) => typeof value === 'string' && /\p{L}{2}/u.test(value.replaceAll(/&\w+;/g, ''));

export const translatedText = {
  meta: { type: 'problem', messages: { breach: 'Text that people read comes from i18n/, through t().' } },
  create(context) {
    function check({ node, value }) {
      if (hasWord(value)) context.report({ node, messageId: 'breach' });
    }
    return {
      JSXText: (node) => check({ node, value: node.value }),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer': (node) => literalsOf(node).forEach(check),
      JSXAttribute(node) {
        if (spokenAttribute.test(node.name.name)) literalsOf(node.value).forEach(check);
      },
    };
  },
};
