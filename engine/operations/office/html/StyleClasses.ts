import { createElement, type Style } from './elements';
import type { PageWriter } from './PageWriter';

/** Gives each distinct style one CSS class, for elements that a document has thousands of. */
export class StyleClasses {
  private readonly pageWriter: PageWriter;
  private readonly classNamesByKey = new Map<string, string>();

  constructor(pageWriter: PageWriter) {
    this.pageWriter = pageWriter;
  }

  getClassName(style: Style): string {
    const key = JSON.stringify(style);
    let className = this.classNamesByKey.get(key);
    if (!className) {
      className = `style-${this.classNamesByKey.size}`;
      this.classNamesByKey.set(key, className);
      this.pageWriter.addCss(`.${className}{${createElement('div', style).style.cssText}}`);
    }
    return className;
  }
}
