import { containsCell, type CellPosition } from '../cellRanges';
import { getCell } from '../Sheet';
import type { CellStyle } from '../styles/readStyles';
import type { PrintedSheet } from './PrintedSheet';

/** Returns the styles of the rules that `position` meets, weakest first. */
function getConditionalStyles(sheet: PrintedSheet, position: CellPosition): CellStyle[] {
  const styles = [];
  for (const { ranges, getStyle, stopsIfTrue } of sheet.conditionalRules) {
    const style = ranges.some((range) => containsCell(range, position)) && getStyle(position);
    if (style) {
      styles.unshift(style);
    }
    if (style && stopsIfTrue) {
      break;
    }
  }
  return styles;
}

/** Merges the formatting of a cell's table, of the cell itself and of its conditional formats. */
export function getLayeredStyle(sheet: PrintedSheet, position: CellPosition): CellStyle {
  const cell = getCell(sheet, position.rowIndex, position.columnIndex);
  const tableStyles = sheet.tables
    .filter(({ range }) => containsCell(range, position))
    .flatMap((table) => table.getStyles(position));
  const ownStyle: CellStyle = {
    box: cell?.format.box,
    text: cell?.color ? { ...cell.format.text, color: cell.color } : cell?.format.text,
  };
  const [weakest, ...layers] = [...tableStyles, ownStyle, ...getConditionalStyles(sheet, position)];
  let style = weakest;
  for (const layer of layers) {
    style = {
      ...style,
      ...layer,
      box: { ...style.box, ...layer.box },
      text: { ...style.text, ...layer.text },
    };
  }
  return style;
}
