const sweepStorage = ({ storage }) => storage.sweep();

export default { periodicTasks: [{ everyMs: 5 * 60_000, run: sweepStorage }] };
