import { dirname, sep } from 'node:path';
import {
  APP_SOURCES,
  filesUnder,
  linkedLibraries,
  REACT_NATIVE,
  readCode,
} from './project.mjs';

/** These come with the Android SDK, the JDK or Maven, so their sources are not here. */
const UNCHECKED = /^(android|androidx|java|javax|kotlin)\./;

/** Written by Gradle during the build. */
const GENERATED = [
  /^com\.facebook\.react\.PackageList$/,
  /^com\.facebook\.react\.ReactNativeApplicationEntryPoint\.loadReactNative$/,
  /^com\.devicesensorinspector\.(R|BuildConfig)$/,
];

const declares = (code, name, isOwn) => {
  const declaration = new RegExp(
    `^.*(\\b(class|interface|object|enum|typealias|va[lr]|fun(\\s*<.*?>)?)\\s+([\\w<>?, ]+\\.)?|\\bstatic .* )${name}\\b`,
    'gm',
  );
  const hidden = isOwn ? /\bprivate\b/ : /\b(private|internal)\b/;
  return (code.match(declaration) ?? []).some(line => !hidden.test(line));
};

const resolves = (name, sources) => {
  const parts = name.split('.');
  const firstClass = parts.findIndex(part => /^[A-Z]/.test(part));
  const members = parts.splice(firstClass);
  const packageLine = new RegExp(`^package ${parts.join('\\.')};?\\s*$`, 'm');
  return sources
    .filter(path => dirname(path).endsWith(parts.join(sep)))
    .some(path => {
      const code = readCode(path);
      const isOwn = path.startsWith(APP_SOURCES);
      return (
        packageLine.test(code) &&
        members.every(member => declares(code, member, isOwn))
      );
    });
};

export const checkImports = () => {
  const sources = [
    APP_SOURCES,
    `${REACT_NATIVE}/ReactAndroid/src/main/java`,
    ...linkedLibraries().map(library => library.folder),
  ].flatMap(folder => filesUnder(folder, /\.(kt|java)$/));

  return filesUnder(APP_SOURCES, /\.kt$/).flatMap(path =>
    [...readCode(path).matchAll(/^import ([\w.]+)/gm)]
      .map(([, name]) => name)
      .filter(name => ![UNCHECKED, ...GENERATED].some(kind => kind.test(name)))
      .filter(name => !resolves(name, sources))
      .map(name => `${path} imports ${name}, which it cannot reach.`),
  );
};
