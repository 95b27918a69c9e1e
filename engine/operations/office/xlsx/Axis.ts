/** The sizes and offsets, in pixels, of a sheet's rows or columns. A hidden one has size 0. */
export class Axis {
  private readonly defaultSize: number;
  private readonly maxIndex: number;
  private readonly sizesByIndex = new Map<number, number>();
  private readonly offsets = [0];

  constructor(defaultSize: number, maxIndex: number) {
    this.defaultSize = defaultSize;
    this.maxIndex = maxIndex;
  }

  getSize(index: number): number {
    return this.sizesByIndex.get(index) ?? this.defaultSize;
  }

  setSize(index: number, size: number): void {
    this.sizesByIndex.set(index, Math.max(0, size));
    this.offsets.length = 1;
  }

  getOffset(index: number): number {
    for (let next = this.offsets.length; next <= index; next += 1) {
      this.offsets.push(this.offsets[next - 1] + this.getSize(next - 1));
    }
    return this.offsets[index];
  }

  /** Returns the total size from `firstIndex` to `lastIndex`, inclusive. */
  getExtent(firstIndex: number, lastIndex: number): number {
    return this.getOffset(lastIndex + 1) - this.getOffset(firstIndex);
  }

  /** Returns the row or column that contains `offset`, searching from `startIndex`. */
  findIndex(offset: number, startIndex = 0): number {
    let index = startIndex;
    while (index < this.maxIndex && this.getOffset(index + 1) <= offset) {
      index += 1;
    }
    return index;
  }
}
