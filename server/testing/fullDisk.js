// Loaded into a spawned server with --import. While `disk-is-full` is in its folder, the embedded database cannot write.
import fs from 'node:fs';

const { writeSync } = fs;

fs.writeSync = (descriptor, ...rest) => {
  if (fs.existsSync('disk-is-full') && fs.fstatSync(descriptor).isFile())
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  return writeSync(descriptor, ...rest);
};
