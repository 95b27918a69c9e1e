import { defaultOptions, parseAsync, renderDocument, type Options } from 'docx-preview';
import { zipSync, type Zippable } from 'fflate';

import {
  applyStyle,
  createElement,
  findElements,
  getChildElements,
  type Style,
} from '../../html/elements';
import { getRelationshipsPath } from '../../package/OfficePackage';
import type { RenderContext } from '../../RenderContext';

export interface ElementPatch {
  style?: Style;
  /** Declarations of CSS variables, which `style` cannot hold. */
  variables?: string;
  /** An attribute whose value is undefined or false is not set. */
  attributes?: Record<string, string | number | boolean | undefined>;
}

const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const FONT_TABLE_TYPE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships/fontTable';
// A Unicode noncharacter, which is reserved for internal use.
export const PLACEHOLDER_PREFIX = '\uFDD0';

const RENDER_OPTIONS: Partial<Options> = {
  inWrapper: false,
  useBase64URL: true,
  renderAltChunks: false,
  // Paragraphs hold text boxes, and an HTML parser closes a `p` at the first block inside it.
  h: (node) =>
    defaultOptions.h(
      typeof node === 'object' && !(node instanceof Node) && node.tagName === 'p'
        ? { ...node, tagName: 'div', className: 'paragraph' }
        : node,
    ),
};

function applyPatch(
  element: HTMLElement,
  { style = {}, variables = '', attributes = {} }: ElementPatch,
): void {
  for (const [name, value] of Object.entries(attributes)) {
    if (value !== undefined && value !== false) {
      element.setAttribute(name, String(value));
    }
  }
  element.style.cssText += variables;
  applyStyle(element, style);
}

/**
 * The document that docx-preview renders: every story in one body, with styles resolved. What the
 * library cannot express is kept here and applied to its output.
 */
export class SimplifiedDocument {
  private readonly stories: { blocks: string[]; container: HTMLElement }[] = [];
  private readonly patches: ElementPatch[] = [];
  private readonly placeholderNodes: Node[] = [];
  private readonly styleIdsByCss = new Map<string, string>();

  /** `container` receives one element for each paragraph or table in `blocks`. */
  addStory(blocks: string[], container: HTMLElement): void {
    this.stories.push({ blocks, container });
  }

  /** Call it for every paragraph, table, row, cell and hyperlink, in document order. */
  addPatch(patch: ElementPatch): void {
    this.patches.push(patch);
  }

  /** Returns run content that is rendered as `node`. */
  addPlaceholder(node: Node): string {
    return `<w:t>${PLACEHOLDER_PREFIX}${this.placeholderNodes.push(node) - 1}</w:t>`;
  }

  /** Returns the id of a character style that has the declarations in `css`. */
  addRunStyle(css: string): string {
    const styleId = this.styleIdsByCss.get(css) ?? `run${this.styleIdsByCss.size}`;
    this.styleIdsByCss.set(css, styleId);
    return styleId;
  }

  /** Fills the stories' containers. */
  async render(context: RenderContext): Promise<void> {
    const wordDocument: unknown = await parseAsync(this.createArchive(context), RENDER_OPTIONS);
    const output = createElement('main', {}, await renderDocument(wordDocument, RENDER_OPTIONS));
    for (const [index, element] of findElements(output, '.paragraph, table, tr, td, a').entries()) {
      applyPatch(element, this.patches[index]);
    }
    this.replacePlaceholders(output);
    const containers = this.stories.flatMap(({ blocks, container }) => blocks.map(() => container));
    for (const [index, block] of findElements(output, 'article')
      .flatMap(getChildElements)
      .entries()) {
      containers[index].append(block);
    }

    const fontRules = findElements(output, 'style')
      .map((style) => style.textContent)
      .filter((css) => css.startsWith('@font-face'));
    const runRules = [...this.styleIdsByCss].map(([css, styleId]) => `.docx_${styleId}{${css}}`);
    context.pageWriter.addCss([...runRules, ...fontRules].join(''));
    await Promise.allSettled([...document.fonts].map((face) => face.load()));
  }

  private createArchive({ officePackage, mainPartPath }: RenderContext): Uint8Array {
    const encoder = new TextEncoder();
    const body = this.stories.map(({ blocks }) => blocks.join('')).join('');
    const entries: Zippable = {
      '_rels/.rels': encoder.encode('<Relationships/>'),
      'word/document.xml': encoder.encode(
        `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${body}</w:body></w:document>`,
      ),
    };
    for (const tablePath of officePackage.findRelatedPaths(mainPartPath, 'fontTable')) {
      entries['word/_rels/document.xml.rels'] = encoder.encode(
        `<Relationships><Relationship Id="fonts" Type="${FONT_TABLE_TYPE}" Target="../${tablePath}"/></Relationships>`,
      );
      for (const partPath of [
        tablePath,
        getRelationshipsPath(tablePath),
        ...officePackage.findRelatedPaths(tablePath, 'font'),
      ]) {
        entries[partPath] = officePackage.findBytes(partPath) ?? new Uint8Array();
      }
    }
    return zipSync(entries, { level: 0 });
  }

  private replacePlaceholders(output: HTMLElement): void {
    const walker = document.createTreeWalker(output, NodeFilter.SHOW_TEXT);
    const placeholders: Node[] = [];
    while (walker.nextNode()) {
      if (walker.currentNode.nodeValue?.startsWith(PLACEHOLDER_PREFIX)) {
        placeholders.push(walker.currentNode);
      }
    }
    for (const placeholder of placeholders) {
      const index = Number(placeholder.nodeValue?.slice(PLACEHOLDER_PREFIX.length));
      placeholder.parentNode?.replaceChild(this.placeholderNodes[index], placeholder);
    }
  }
}
