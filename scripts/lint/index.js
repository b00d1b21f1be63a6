import { apiInServices } from './api-in-services.js';
import { boundaries } from './boundaries.js';
import { gridSpacing, themeColours, themeType } from './design.js';
import { ownTables } from './own-tables.js';
import { translatedText } from './translated-text.js';

/** The project's own ESLint rules. */
export const desk = {
  meta: { name: 'desk' },
  rules: {
    'api-in-services': apiInServices,
    boundaries,
    'grid-spacing': gridSpacing,
    'own-tables': ownTables,
    'theme-colours': themeColours,
    'theme-type': themeType,
    'translated-text': translatedText,
  },
};
