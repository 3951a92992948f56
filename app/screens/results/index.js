import { ExportPeriod } from './ExportPeriod';
import { Results } from './Results';

export default [
  { name: 'Results', path: 'posts/:postId/results', component: Results, adminOnly: true },
  { name: 'ExportPeriod', path: 'export', component: ExportPeriod, adminOnly: true },
];
