import { defineStrings } from '@/i18n';

export const t = defineStrings('offline', {});
