import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';
import { runScript } from '../backend/processes';
import { buildDeployableFunctions } from '../release/deployableFunctions';
import { assertNoDevCode } from '../release/devCode';

const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

function bundleApp(platform: 'android' | 'ios'): void {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, { recursive: true });
  execFileSync('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);

  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${bundle}.map`, 'utf8'),
  );
  assertNoDevCode(
    platform,
    map.sources.map(source => relative('.', source)),
  );

  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(`${bundle}.hbc: ${megabytes} MB of Hermes bytecode`);
}

runScript(async () => {
  await buildDeployableFunctions();
  bundleApp('android');
  bundleApp('ios');
  return 0;
});
