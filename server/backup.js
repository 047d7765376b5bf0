import { dataDirOf } from './config.js';
import { restoreBackup, saveBackup } from './sql/backups.js';

const [command, file] = process.argv.slice(2);
const dataDir = dataDirOf(process.env);

try {
  if (command === 'save' && file) {
    saveBackup(dataDir, file);
    console.log(`Saved to ${file}`);
  } else if (command === 'restore' && file) {
    const aside = restoreBackup(dataDir, file);
    console.log(`Restored from ${file}`);
    if (aside) console.log(`The old database is now ${aside}. Delete it once all is well.`);
  } else {
    throw new Error('Usage: node server/backup.js save|restore FILE');
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
