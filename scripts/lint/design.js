import { eachLiteralNamed } from './literals.js';

const rule = (message, create) => ({ meta: { type: 'problem', messages: { breach: message } }, create });
const report = (context, node) => context.report({ node, messageId: 'breach' });

const colourNotation = /^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\()/i;
const colourName = /^(white|black|red|green|blue|yellow|orange|purple|gr[ae]y)$/;

export const themeColours = rule(
  'Take colours from the theme, which has a light and a dark value for each.',
  (context) => ({
    ...eachLiteralNamed(/^(\w+Color|fill|stroke)$/, ({ node, value }) => {
      if (colourName.test(value)) report(context, node);
    }),
    Literal(node) {
      if (typeof node.value === 'string' && colourNotation.test(node.value)) report(context, node);
    },
  }),
);

export const themeType = rule("Choose one of the theme's text roles, which also sets how far it may grow.", (context) =>
  eachLiteralNamed(/^(fontSize|fontFamily|fontWeight|lineHeight|letterSpacing)$/, ({ node }) => report(context, node)),
);

const spacingName = /^((padding|margin)([A-Z]\w+)?|gap|rowGap|columnGap)$/;
const isOnGrid = (points) => points % 4 === 0 || points === 2;

export const gridSpacing = rule(
  'Spacing lies on the 4-point grid, with 2 for a nudge. Use a spacing token.',
  (context) =>
    eachLiteralNamed(spacingName, ({ node, value }) => {
      if (typeof value === 'number' && !isOnGrid(value)) report(context, node);
    }),
);
