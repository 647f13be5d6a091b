import { DomUtils, ElementType, type parseDocument } from 'htmlparser2';

export type MarkupNode = ReturnType<typeof parseDocument>['children'][number];
export type MarkupElement = ReturnType<typeof DomUtils.findAll>[number];

/** Returns the text of `element`, given the text of its children. */
export type ElementFormatter = (element: MarkupElement, content: string) => string;

/** Marks the indent of a nested block, which must outlast the trimming of source white space. */
const INDENT = '\u0001';

function isPreformatted({ parent }: MarkupNode): boolean {
  return parent !== null && (('name' in parent && parent.name === 'pre') || isPreformatted(parent));
}

function formatNode(node: MarkupNode, formatElement: ElementFormatter): string {
  if (node.type === ElementType.Text) {
    return isPreformatted(node) ? node.data : node.data.replace(/\s+/g, ' ');
  }
  if (!('attribs' in node)) {
    return '';
  }
  return formatElement(node, node.children.map((child) => formatNode(child, formatElement)).join(''));
}

export function indentBlock(content: string): string {
  return content.replace(/^ *(?=\S)/gm, INDENT);
}

/** Converts markup into text with one line for each block. */
export function convertMarkupToText(nodes: MarkupNode[], formatElement: ElementFormatter): string {
  return nodes
    .map((node) => formatNode(node, formatElement))
    .join('')
    .split('\n')
    .map((line) => line.trim().replaceAll(INDENT, '    '))
    .filter((line) => line.trim())
    .join('\n');
}
