import {
  parse,
  parseA1Ref,
  tokenize,
  type AstExpression,
  type CallExpression,
  type RangeA1,
  type ReferenceIdentifier,
} from '@borgar/fx';
import { attempt, memoize } from 'es-toolkit';

import { MAX_COLUMN_INDEX, MAX_ROW_INDEX, type CellPosition, type CellRange } from '../cellRanges';
import { isErrorValue, type FormulaValue } from './formulaValues';
import { RANGE_FUNCTIONS } from './rangeFunctions';
import {
  BINARY_OPERATORS,
  createDateFunctions,
  ERROR_HANDLING_FUNCTIONS,
  UNARY_OPERATORS,
  VALUE_FUNCTIONS,
  type ScalarFunctions,
} from './scalarFunctions';

export interface FormulaScope {
  usesEpoch1904: boolean;
  now: Date;
  /** Returns undefined for an unknown sheet. Without `sheetName`, reads the formula's own. */
  readRange(range: CellRange, sheetName: string | undefined): FormulaValue[] | undefined;
  /** Returns the cells of a reference such as `Sales[Amount]` to a table on the formula's sheet. */
  findTableColumn(referenceText: string): CellRange | undefined;
  /** Returns the formula of a defined name. */
  findDefinition(name: string): string | undefined;
}

/** The cell that a formula is evaluated for, and the one that its references are relative to. */
export interface FormulaSite {
  cell: CellPosition;
  origin: CellPosition;
}

export class UnsupportedFormulaError extends Error {}

// A rule that reads a whole column for each of its cells takes quadratic time. A step is one
// cell of a range or one use of a defined name.
const MAX_STEP_COUNT = 10_000_000;
const MAX_NAME_DEPTH = 16;
// "$A$1:$B$9" or "$A:$B", after an optional sheet name.
const ABSOLUTE_RANGE_PATTERN = /(^|!)(\$[A-Z]+(\$\d+)?:?){2}$/;
const FIRST_CELL = { rowIndex: 0, columnIndex: 0 };

/** Moves the relative edges of `range`, which wrap around at the edge of the sheet. */
function moveRange(range: RangeA1, { cell, origin }: FormulaSite): CellRange {
  const wrapIndex = (index: number, maxIndex: number): number =>
    (index + maxIndex + 1) % (maxIndex + 1);
  const moveRow = (index: number, isAbsolute: unknown): number =>
    isAbsolute ? index : wrapIndex(index + cell.rowIndex - origin.rowIndex, MAX_ROW_INDEX);
  const moveColumn = (index: number, isAbsolute: unknown): number =>
    isAbsolute ? index : wrapIndex(index + cell.columnIndex - origin.columnIndex, MAX_COLUMN_INDEX);
  const { top, left, bottom, right } = range;
  return {
    firstRow: top === null ? 0 : moveRow(top, range.$top),
    lastRow: top === null ? MAX_ROW_INDEX : moveRow(bottom ?? top, range.$bottom),
    firstColumn: left === null ? 0 : moveColumn(left, range.$left),
    lastColumn: left === null ? MAX_COLUMN_INDEX : moveColumn(right ?? left, range.$right),
  };
}

/** Evaluates the formulas of conditional formats over the values that were saved for the cells. */
export class FormulaEvaluator {
  private readonly scope: FormulaScope;
  private readonly functions: ScalarFunctions;
  private readonly parseReference = memoize((text: string) => parseA1Ref(text));
  private readonly parseFormula = memoize((formula: string): AstExpression => {
    const [, expression] = attempt(() => parse(tokenize(formula)));
    if (!expression) {
      throw new UnsupportedFormulaError(`cannot parse formula "${formula}"`);
    }
    return expression;
  });
  private readonly constantResultsByCall = new Map<CallExpression, FormulaValue>();
  private stepCount = 0;

  constructor(scope: FormulaScope) {
    this.scope = scope;
    this.functions = {
      ...VALUE_FUNCTIONS,
      ...ERROR_HANDLING_FUNCTIONS,
      ...createDateFunctions(scope.usesEpoch1904, scope.now),
    };
  }

  /** Throws `UnsupportedFormulaError` for an unknown function, an array formula or too much work. */
  evaluateFormula(formula: string, site: FormulaSite): FormulaValue {
    return this.evaluateScalar(this.parseFormula(formula), site, 0);
  }

  private evaluateScalar(node: AstExpression, site: FormulaSite, nameDepth: number): FormulaValue {
    const values = this.evaluateNode(node, site, nameDepth);
    if (values.length > 1) {
      throw new UnsupportedFormulaError(`expected 1 value, received ${values.length}`);
    }
    return values[0];
  }

  /** `node` is null for an omitted argument, as in `IF(A1,,1)`. */
  private evaluateNode(
    node: AstExpression | null,
    site: FormulaSite,
    nameDepth: number,
  ): FormulaValue[] {
    const evaluateArguments = (nodes: AstExpression[]): FormulaValue[] =>
      nodes.map((argument) => this.evaluateScalar(argument, site, nameDepth));
    switch (node?.type) {
      case undefined:
        return [undefined];
      case 'Literal':
        return [node.value];
      case 'ErrorLiteral':
        return [NaN];
      case 'ReferenceIdentifier':
        return this.readReference(node, site, nameDepth);
      case 'UnaryExpression':
        return [callFunction(UNARY_OPERATORS, node.operator, evaluateArguments(node.arguments))];
      case 'BinaryExpression':
        return [callFunction(BINARY_OPERATORS, node.operator, evaluateArguments(node.arguments))];
      case 'CallExpression':
        return [this.evaluateCall(node, site, nameDepth)];
      default:
        throw new UnsupportedFormulaError(`unknown node type ${node?.type}`);
    }
  }

  private evaluateCall(node: CallExpression, site: FormulaSite, nameDepth: number): FormulaValue {
    const name = node.callee.name.toUpperCase();
    if (name === 'ROW' || name === 'COLUMN') {
      const { rowIndex, columnIndex } = this.locateArgument(node.arguments.at(0), site);
      return (name === 'ROW' ? rowIndex : columnIndex) + 1;
    }
    const rangeFunction = RANGE_FUNCTIONS[name];
    if (!rangeFunction) {
      const values = node.arguments.map((value) => this.evaluateScalar(value, site, nameDepth));
      return callFunction(this.functions, name, values);
    }
    const result =
      this.constantResultsByCall.get(node) ??
      rangeFunction(...node.arguments.map((range) => this.evaluateNode(range, site, nameDepth)));
    if (node.arguments.every(isAbsoluteRange)) {
      this.constantResultsByCall.set(node, result);
    }
    return result;
  }

  private countSteps(stepCount: number, nameDepth: number): void {
    this.stepCount += stepCount;
    if (this.stepCount > MAX_STEP_COUNT || nameDepth > MAX_NAME_DEPTH) {
      throw new UnsupportedFormulaError(
        `stepCount ${this.stepCount} or nameDepth ${nameDepth} exceeds its limit`,
      );
    }
  }

  private readReference(
    { kind, value: text }: ReferenceIdentifier,
    site: FormulaSite,
    nameDepth: number,
  ): FormulaValue[] {
    const reference = kind === 'table' ? undefined : this.parseReference(text);
    if (reference && 'name' in reference) {
      this.countSteps(1, nameDepth);
      const definition = this.parseFormula(this.scope.findDefinition(reference.name) ?? '');
      // A file stores the relative references of a defined name as seen from A1.
      return this.evaluateNode(definition, { ...site, origin: FIRST_CELL }, nameDepth + 1);
    }
    const range = reference ? moveRange(reference.range, site) : this.scope.findTableColumn(text);
    const values = range && this.scope.readRange(range, reference?.context?.join() || undefined);
    if (!values) {
      throw new UnsupportedFormulaError(`cannot resolve reference "${text}"`);
    }
    if (values.length > 1) {
      this.countSteps(values.length, nameDepth);
    }
    return values;
  }

  private locateArgument(node: AstExpression | undefined, site: FormulaSite): CellPosition {
    if (!node) {
      return site.cell;
    }
    const reference = node.type === 'ReferenceIdentifier' && this.parseReference(node.value);
    if (!reference || !('range' in reference)) {
      throw new UnsupportedFormulaError(`argument of type ${node.type} is not a range`);
    }
    const { firstRow, firstColumn } = moveRange(reference.range, site);
    return { rowIndex: firstRow, columnIndex: firstColumn };
  }
}

function isAbsoluteRange(node: AstExpression | null): boolean {
  return (
    node?.type === 'ReferenceIdentifier' &&
    (node.kind === 'table' || ABSOLUTE_RANGE_PATTERN.test(node.value))
  );
}

function callFunction(
  functions: ScalarFunctions,
  name: string,
  values: FormulaValue[],
): FormulaValue {
  const calculate = functions[name];
  if (!calculate) {
    throw new UnsupportedFormulaError(`unknown function or operator "${name}"`);
  }
  return values.some(isErrorValue) && !(name in ERROR_HANDLING_FUNCTIONS)
    ? NaN
    : calculate(...values);
}
