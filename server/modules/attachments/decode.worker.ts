import { answerParent } from '../../platform/workers';
import { decode } from './decode';

await answerParent(decode);
