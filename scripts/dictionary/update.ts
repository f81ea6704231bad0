/** Replaces the dictionary snapshot from EDRDG's JMdict_e.gz, which is downloaded unless a file is given. */
import { runCommand, userPath } from './command';
import { SNAPSHOT_DIR } from './paths';
import { replaceSnapshot } from './replaceSnapshot';

runCommand(async ([file]) => {
  const { count, date } = await replaceSnapshot(file ? userPath(file) : null, SNAPSHOT_DIR);
  console.log(`The snapshot now has ${count} entries, dated ${date}.`);
});
