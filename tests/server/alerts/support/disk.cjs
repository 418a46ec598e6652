/**
 * Loaded into a backend before its own code, this stands between it and the disk. Writes fail
 * while the folder DISK holds a file `full`. Its file `log` gets a line for each flush, and for
 * each write that holds the word "Landmark".
 */

const { Buffer } = require('node:buffer');
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');

const DISK = process.env.DISK;
const { writeSync, fsyncSync } = fs;
const log = fs.openSync(`${DISK}/log`, 'a');

fs.writeSync = (fd, data, ...range) => {
  if (fd > 2 && fs.existsSync(`${DISK}/full`))
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' });
  const [offset, length] = range;
  if (data.buffer && Buffer.from(data.buffer, offset, length).includes('Landmark'))
    writeSync(log, `write ${fd}\n`);
  return writeSync(fd, data, ...range);
};

fs.fsyncSync = (fd) => {
  fsyncSync(fd);
  writeSync(log, `flush ${fd}\n`);
};

syncBuiltinESMExports();
