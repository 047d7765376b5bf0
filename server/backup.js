import { dataDirOf } from './config.js';
import { restoreBackup, rotateBackups, saveBackup } from './sql/backups.js';

// Whatever this writes is for its own user alone.
process.umask(0o077);

const [command, target] = process.argv.slice(2);
const dataDir = dataDirOf(process.env);

try {
  if (command === 'save' && target) {
    saveBackup(dataDir, target);
    console.log(`Saved to ${target}`);
  } else if (command === 'rotate' && target) {
    console.log(`Saved to ${rotateBackups(dataDir, target)}`);
  } else if (command === 'restore' && target) {
    const { aside, signedIn } = restoreBackup(dataDir, target);
    console.log(`Restored from ${target}`);
    if (signedIn === 0) console.log('Each phone must sign in again.');
    if (aside) console.log(`The old database is now ${aside}. Delete it once all is well.`);
  } else {
    throw new Error('Usage: node server/backup.js save FILE | rotate FOLDER | restore FILE');
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
