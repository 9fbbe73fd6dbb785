import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

export const APP_SOURCES = 'android/app/src';
export const REACT_NATIVE = 'node_modules/react-native';

export const read = path => readFileSync(path, 'utf8');
export const packageJson = JSON.parse(read('package.json'));

export const filesUnder = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter(path => pattern.test(path))
    .map(path => join(folder, path));

/** Throws with the program's own output if it fails. */
export const execute = (command, args) =>
  execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });

export const node = (...args) => execute(process.execPath, args);

export const emptyFolder = name => {
  const folder = join('.cache/android', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
};

/** Kotlin, Java or Gradle source without its comments. */
export const readCode = path =>
  read(path).replace(/("(?:\\.|[^"\\\n])*")|\/\*[^]*?\*\/|\/\/.*/g, '$1');

let linked;

/** The libraries that Gradle will link, each with its Android folder. */
export const linkedLibraries = () => {
  linked ??= Object.values(
    JSON.parse(node(`${REACT_NATIVE}/cli.js`, 'config', '--platform=android'))
      .dependencies,
  ).flatMap(({ name, platforms }) =>
    platforms.android ? { name, folder: platforms.android.sourceDir } : [],
  );
  return linked;
};
