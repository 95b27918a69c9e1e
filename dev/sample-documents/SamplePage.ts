import {
  colorString,
  StandardFonts,
  type PDFDocument,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';

const PAGE_WIDTH = 612;
const PAGE_HEIGHT = 792;
const MARGIN = 56;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const BANNER_HEIGHT = 170;
const CHART_HEIGHT = 170;

const WHITE = colorString('#ffffff').rgb;
const TEXT_COLOR = colorString('#1f2937').rgb;
const RULE_COLOR = colorString('#cbd5e1').rgb;

/** A Letter page that stacks blocks from the top down. */
export class SamplePage {
  private readonly page: PDFPage;
  private readonly regularFont: PDFFont;
  private readonly boldFont: PDFFont;
  private readonly accentColor: typeof WHITE;
  /** The top edge of the next block. */
  private y = PAGE_HEIGHT - MARGIN;

  constructor(document: PDFDocument, accentColor: string) {
    this.page = document.addPage([PAGE_WIDTH, PAGE_HEIGHT]);
    this.regularFont = document.embedStandardFont(StandardFonts.Helvetica);
    this.boldFont = document.embedStandardFont(StandardFonts.HelveticaBold);
    this.accentColor = colorString(accentColor).rgb;
    this.page.setFont(this.regularFont);
    this.page.setFontColor(TEXT_COLOR);
    this.page.setFontSize(14);
  }

  addBanner(title: string, subtitle: string): this {
    const y = PAGE_HEIGHT - BANNER_HEIGHT;
    const size = { width: PAGE_WIDTH, height: BANNER_HEIGHT };
    this.page.drawRectangle({ x: 0, y, ...size, color: this.accentColor });
    const style = { x: MARGIN, color: WHITE };
    this.page.drawText(title, { ...style, y: y + 70, size: 38, font: this.boldFont });
    this.page.drawText(subtitle, { ...style, y: y + 40, size: 16 });
    this.y = y - 24;
    return this;
  }

  addSection(heading: string, lines: string[] = []): this {
    this.y -= 32;
    const style = { size: 19, font: this.boldFont, color: this.accentColor };
    this.page.drawText(heading, { x: MARGIN, y: this.y, ...style });
    for (const line of lines) {
      this.y -= 22;
      this.page.drawText(line, { x: MARGIN, y: this.y });
    }
    this.y -= 14;
    return this;
  }

  addTable(valuesByLabel: Record<string, string>): this {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      this.y -= 38;
      const valueX = PAGE_WIDTH - MARGIN - this.boldFont.widthOfTextAtSize(value, 14);
      this.page.drawText(label, { x: MARGIN, y: this.y + 14 });
      this.page.drawText(value, { x: valueX, y: this.y + 14, font: this.boldFont });
      this.drawRule(MARGIN, CONTENT_WIDTH);
    }
    this.y -= 14;
    return this;
  }

  /** Each of `fractions` is the height of a bar, from 0 to 1. */
  addBarChart(fractions: number[]): this {
    this.y -= CHART_HEIGHT;
    const columnWidth = CONTENT_WIDTH / fractions.length;
    for (const [index, fraction] of fractions.entries()) {
      this.page.drawRectangle({
        x: MARGIN + index * columnWidth + 6,
        y: this.y,
        width: columnWidth - 12,
        height: fraction * CHART_HEIGHT,
        color: this.accentColor,
        opacity: fraction,
      });
    }
    this.drawRule(MARGIN, CONTENT_WIDTH);
    this.y -= 14;
    return this;
  }

  addTextFields(labels: string[]): this {
    for (const label of labels) {
      this.y -= 46;
      this.page.drawText(label, { x: MARGIN, y: this.y + 9 });
      const box = { x: MARGIN + 110, y: this.y, width: CONTENT_WIDTH - 110, height: 28 };
      const field = this.page.doc.getForm().createTextField(label);
      field.addToPage(this.page, { ...box, borderColor: RULE_COLOR });
      field.setFontSize(14);
    }
    return this;
  }

  addCheckBox(label: string): this {
    this.y -= 42;
    const box = { x: MARGIN, y: this.y, width: 16, height: 16 };
    this.page.doc.getForm().createCheckBox(label).addToPage(this.page, box);
    this.page.drawText(label, { x: MARGIN + 28, y: this.y + 3 });
    return this;
  }

  addSignatureLines(): this {
    this.y -= 96;
    const dateX = MARGIN + 320;
    this.drawRule(MARGIN, 280);
    this.drawRule(dateX, 180);
    this.page.drawText('Signature', { x: MARGIN, y: this.y - 18, size: 12 });
    this.page.drawText('Date', { x: dateX, y: this.y - 18, size: 12 });
    return this;
  }

  private drawRule(x: number, width: number): void {
    this.page.drawRectangle({ x, y: this.y, width, height: 1, color: RULE_COLOR });
  }
}
