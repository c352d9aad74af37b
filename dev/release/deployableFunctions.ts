import { execFileSync } from 'node:child_process';
import { copyFileSync } from 'node:fs';
import { buildFunctions } from '../backend/functionsBuild';
import { assertNoDevCode } from './devCode';

const FOLDER = 'build/functions';

/** Builds the folder that `firebase deploy` uploads. */
export async function buildDeployableFunctions(): Promise<void> {
  assertNoDevCode(
    'functions',
    await buildFunctions('functions/src/index.ts', FOLDER),
  );

  // npm trims our lockfile to this manifest, so the cloud installs what we tested.
  copyFileSync('package-lock.json', `${FOLDER}/package-lock.json`);
  execFileSync(
    'npm',
    ['install', '--package-lock-only', '--offline', '--no-audit', '--prefix=.'],
    {
      cwd: FOLDER,
    },
  );
  console.log(`${FOLDER}: ready to deploy`);
}
