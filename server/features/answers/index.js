import { answerRoutes } from './answers.js';

export default { routes: answerRoutes };
