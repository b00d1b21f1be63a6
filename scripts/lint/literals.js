/** The literals that an expression can evaluate to, looking through conditions, fallbacks, signs and JSX braces. */
export function literalsOf(node) {
  switch (node?.type) {
    case 'Literal':
      return [{ node, value: node.value }];
    case 'TemplateLiteral':
      return [{ node, value: node.quasis.map((part) => part.value.cooked).join('') }];
    case 'ConditionalExpression':
      return [node.consequent, node.alternate].flatMap(literalsOf);
    case 'LogicalExpression':
      return literalsOf(node.right);
    case 'UnaryExpression':
      return literalsOf(node.argument);
    case 'JSXExpressionContainer':
    case 'TSAsExpression':
      return literalsOf(node.expression);
    default:
      return [];
  }
}

/** A visitor that calls `check` with each literal given to a style property or JSX attribute whose name matches. */
export function eachLiteralNamed(pattern, check) {
  const visit = (name, value) => {
    if (typeof name === 'string' && pattern.test(name)) literalsOf(value).forEach(check);
  };
  return {
    Property: (node) => visit(node.key.name ?? node.key.value, node.value),
    JSXAttribute: (node) => visit(node.name.name, node.value),
  };
}
