import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { ImportError } from '../importError';

export type XmlAttributes = Record<string, string | undefined>;

/** fast-xml-parser's ordered form: the first key is the tag name, and `:@` holds the attributes. */
type XmlNode = Record<string, XmlNode[] | undefined> & { ':@'?: XmlAttributes; '#text'?: string };

export interface XmlElement {
  name: string;
  attributes: XmlAttributes;
  nodes: XmlNode[];
}

const NO_ATTRIBUTES: XmlAttributes = {};

/** Returns the document node. Throws `ImportError` unless `xml` is well formed. */
export function parseXml(xml: string): XmlElement {
  // The parser alone accepts a truncated file.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    const { code, msg } = validation.err;
    // The validator reports tags that are still open at the end of the file as line 1.
    const isTruncated = code === 'InvalidXml' && msg.startsWith("Invalid '[");
    const line = isTruncated ? xml.split('\n').length : validation.err.line;
    const cause = isTruncated ? 'unexpected end of file' : msg;
    throw new ImportError('malformedXml', `invalid XML at line ${line}: ${cause}`, { line });
  }
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    trimValues: false,
    parseTagValue: false,
    htmlEntities: true,
    // No callback reads tag paths, so the parser need not format them.
    jPath: false,
  });
  try {
    return { name: '', attributes: NO_ATTRIBUTES, nodes: parser.parse(xml) };
  } catch (error) {
    throw new ImportError('notFinalDraft', `unsupported XML: ${String(error)}`);
  }
}

/** Lists the direct children of `parent` in document order: those with one of `names`, or else all. */
export function listChildren(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
  const children: XmlElement[] = [];
  for (const node of parent?.nodes ?? []) {
    if (node['#text'] !== undefined) continue;
    const [name = ''] = Object.keys(node);
    if (names.length > 0 && !names.includes(name)) continue;
    children.push({ name, attributes: node[':@'] ?? NO_ATTRIBUTES, nodes: node[name] ?? [] });
  }
  return children;
}

/** Follows `path` from `parent`, taking the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  let element = parent;
  for (const name of path) element = listChildren(element, name)[0];
  return element;
}

/** Returns the character data directly inside `element`, in NFC. */
export function getTextContent(element: XmlElement): string {
  let text = '';
  for (const node of element.nodes) text += node['#text'] ?? '';
  return text.replace(/\r\n?|\u2028/g, '\n').normalize('NFC');
}

/** Joins the `Text` runs of a `Paragraph`. */
export function getParagraphText(paragraph: XmlElement): string {
  return listChildren(paragraph, 'Text').map(getTextContent).join('');
}

/** Returns the attribute `value` as a finite number, or undefined. */
export function parseNumber(value: string | undefined): number | undefined {
  if (value === undefined) return undefined;
  const number = Number.parseFloat(value);
  return Number.isFinite(number) ? number : undefined;
}
