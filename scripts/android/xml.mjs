import { XMLParser } from 'fast-xml-parser';
import { read } from './project.mjs';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  preserveOrder: true,
});

const flatten = (nodes, parentPath) =>
  nodes.flatMap(({ ':@': attributes = {}, ...node }) => {
    const [[tag, children]] = Object.entries(node);
    const path = `${parentPath}/${tag}`;
    return tag === '#text'
      ? { path, attributes: { text: String(children) } }
      : [{ path, attributes }, ...flatten(children, path)];
  });

/** Every element in order, each with a path such as "/manifest/application". */
export const readElements = file => {
  try {
    return flatten(parser.parse(read(file), true), '');
  } catch (error) {
    throw new Error(`${file}: ${error.message}`);
  }
};
