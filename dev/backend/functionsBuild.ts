import { writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from '../../functions/package.json';

/**
 * Builds a folder that Firebase can run: one bundle, and a manifest that lists
 * only the two packages left out of it. Returns the files that went in.
 */
export async function buildFunctions(
  entry: string,
  folder: string,
): Promise<string[]> {
  const { name, version, main, engines, dependencies } = manifest;
  const { metafile } = await build({
    entryPoints: [entry],
    outfile: `${folder}/${main}`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    external: Object.keys(dependencies),
  });
  await writeFile(
    `${folder}/package.json`,
    JSON.stringify({ name, version, main, engines, dependencies }, null, 2),
  );
  return Object.keys(metafile.inputs);
}
