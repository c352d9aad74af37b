import { TEST_PORTS } from '../addresses';
import { startBackend } from '../backend/backend';
import { runProgram, runScript } from '../backend/processes';

runScript(async () => {
  const { adminEnv } = await startBackend(TEST_PORTS);
  return runProgram('jest', process.argv.slice(2), adminEnv);
});
