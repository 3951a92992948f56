import { addWords } from '../i18n';
import laterWords from './laterWords';

addWords(laterWords);
