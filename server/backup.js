import { dataDirOf } from './config.js';
import { restoreBackup, saveBackup } from './sql/backups.js';

const [command, file] = process.argv.slice(2);
const run = new Map([
  ['save', saveBackup],
  ['restore', restoreBackup],
]).get(command);

try {
  if (!run || !file) throw new Error('Usage: node server/backup.js save|restore FILE');
  await run(dataDirOf(process.env), file);
  console.log(command === 'save' ? `Saved to ${file}` : `Restored from ${file}`);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
