import { join, relative } from 'node:path';
import { emptyFolder, execute, node, REACT_NATIVE, read } from './project.mjs';

const NOT_FOR_PHONES = [
  /^(preview|__tests__|e2e|bench|scripts)\//,
  /node_modules\/(sql\.js|react-native-web|react-dom|fast-check|@testing-library)\//,
];

const HERMESC = `node_modules/hermes-compiler/hermesc/${
  { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]
}-bin/hermesc`;

/** Makes the bundle and its bytecode as a release build does. */
export const checkBundle = () => {
  const bundle = join(emptyFolder('bundle'), 'index.android.bundle');
  node(
    `${REACT_NATIVE}/cli.js`,
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  );
  execute(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);

  return JSON.parse(read(`${bundle}.map`))
    .sources.map(source => relative('.', source).replaceAll('\\', '/'))
    .filter(source => NOT_FOR_PHONES.some(pattern => pattern.test(source)))
    .map(source => `${source} is in the release bundle.`);
};
