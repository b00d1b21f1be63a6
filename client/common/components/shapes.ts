import { styleBy } from '@/common/theme';

export const square = styleBy((side: number) => ({ width: side, height: side }));

export const filled = styleBy((backgroundColor: string) => ({ backgroundColor }));
