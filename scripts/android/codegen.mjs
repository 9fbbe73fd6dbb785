import { basename, join } from 'node:path';
import {
  APP_SOURCES,
  emptyFolder,
  filesUnder,
  packageJson,
  node,
  REACT_NATIVE,
  readCode,
} from './project.mjs';

const KOTLIN_TYPES = { void: 'Unit', double: 'Double', boolean: 'Boolean' };

/** Overrides of React Native's base class, which no spec lists. */
const INHERITED = ['initialize(): Unit', 'invalidate(): Unit'];

// `react-native codegen` ignores javaPackageName, so these are the steps that Gradle runs.
const generateSpecs = () => {
  const { name, jsSrcsDir, android } = packageJson.codegenConfig;
  const folder = emptyFolder('codegen');
  const schema = join(folder, 'schema.json');
  node(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    ...['--platform', 'android', schema, jsSrcsDir],
  );
  node(
    `${REACT_NATIVE}/scripts/generate-specs-cli.js`,
    ...['--platform', 'android', '--schemaPath', schema],
    ...['--outputDir', folder, '--libraryName', name],
    ...['--javaPackageName', android.javaPackageName],
  );
  return filesUnder(folder, /\.java$/);
};

const listOf = text => text.split(',').filter(part => part.trim());
const signature = (name, parameters, result) =>
  `${name}(${parameters.join(', ')}): ${result}`;

const kotlinTypeOf = declaration => {
  const [type] = declaration.replace(/@\w+/g, '').trim().split(' ');
  const mark = declaration.includes('@Nullable') ? '?' : '';
  return `${KOTLIN_TYPES[type] ?? type}${mark}`;
};

const abstractMethods = java =>
  [...java.matchAll(/public abstract ([@\w ]+) (\w+)\((.*)\);/g)].map(
    ([, result, name, parameters]) =>
      signature(
        name,
        listOf(parameters).map(kotlinTypeOf),
        kotlinTypeOf(result),
      ),
  );

/** An override that states no result is taken to give none. */
const overrides = kotlin =>
  [
    ...kotlin.matchAll(/^ {2}override fun (\w+)\(([^)]*)\)(?:: ([\w?]+))?/gm),
  ].map(([, name, parameters, result = 'Unit']) =>
    signature(
      name,
      listOf(parameters).map(parameter => parameter.split(':')[1].trim()),
      result,
    ),
  );

const emitters = code => code.match(/\bemit[A-Z]\w*/g) ?? [];
const missingFrom = (list, wanted) => wanted.filter(at => !list.includes(at));

const compareWithModule = specPath => {
  const spec = basename(specPath, '.java');
  const path = filesUnder(APP_SOURCES, /\.kt$/).find(file =>
    new RegExp(`:\\s*${spec}\\(`).test(readCode(file)),
  );
  if (!path) return [`No Kotlin class extends ${spec}.`];

  const [java, kotlin] = [readCode(specPath), readCode(path)];
  const declared = [...abstractMethods(java), ...emitters(java)];
  const written = [...overrides(kotlin), ...emitters(kotlin)];
  return [
    ...missingFrom(written, declared).map(method => `${path} lacks ${method}`),
    ...missingFrom([...declared, ...INHERITED], written).map(
      method => `${spec} does not declare ${method}`,
    ),
  ];
};

export const checkCodegen = () => {
  const specs = generateSpecs();
  return specs.length > 0
    ? specs.flatMap(compareWithModule)
    : ['Codegen found no native module.'];
};
