import { range, sortBy } from 'es-toolkit';

// ITU-T T.81, F.1.2.2: an AC symbol holds a count of zeros and the bit count of the next value.
const END_OF_BLOCK = 0x00;
const SIXTEEN_ZEROS = 0xf0;
const MAX_AC_BIT_COUNT = 10;
const AC_SYMBOL_PARTS = range(16).flatMap((zeroCount) =>
  range(1, MAX_AC_BIT_COUNT + 1).map((bitCount) => ({ zeroCount, bitCount })),
);
// Small values after few zeros are the most frequent.
const AC_SYMBOLS_BY_FREQUENCY = sortBy(AC_SYMBOL_PARTS, [
  ({ zeroCount, bitCount }) => (zeroCount + 1) * bitCount,
]).map(({ zeroCount, bitCount }) => (zeroCount << 4) | bitCount);

/** ITU-T T.81, B.2.4.2. */
interface HuffmanTable {
  /** How many codes have each length from 1 to 16 bits. */
  codeCounts: number[];
  /** From the shortest code to the longest. */
  symbols: number[];
}

interface Code {
  bits: number;
  bitCount: number;
}

// The code counts are those of ITU-T T.81, K.3.3.
export const DC_TABLE: HuffmanTable = {
  codeCounts: [0, 1, 5, 1, 1, 1, 1, 1, 1, 0, 0, 0, 0, 0, 0, 0],
  symbols: range(12),
};
export const AC_TABLE: HuffmanTable = {
  codeCounts: [0, 2, 1, 3, 3, 2, 4, 3, 5, 5, 4, 4, 0, 0, 1, 125],
  symbols: [END_OF_BLOCK, ...AC_SYMBOLS_BY_FREQUENCY, SIXTEEN_ZEROS],
};

/** Huffman-codes the blocks of a baseline scan (ITU-T T.81, F.1.2). */
export class JpegScanWriter {
  private readonly dcCodes = assignCodes(DC_TABLE);
  private readonly acCodes = assignCodes(AC_TABLE);
  private readonly previousDcByChannel = new Int32Array(4);
  private readonly bytes: number[] = [];
  private pendingBits = 0;
  private pendingBitCount = 0;

  /** `coefficients` are quantized and in zigzag order. */
  writeBlock(coefficients: Int32Array, channelIndex: number): void {
    this.writeValue(this.dcCodes, 0, coefficients[0] - this.previousDcByChannel[channelIndex]);
    this.previousDcByChannel[channelIndex] = coefficients[0];
    let zeroCount = 0;
    for (let index = 1; index < coefficients.length; index += 1) {
      if (coefficients[index] === 0) {
        zeroCount += 1;
        continue;
      }
      for (; zeroCount >= 16; zeroCount -= 16) {
        this.writeCode(this.acCodes[SIXTEEN_ZEROS]);
      }
      this.writeValue(this.acCodes, zeroCount, coefficients[index]);
      zeroCount = 0;
    }
    if (zeroCount > 0) {
      this.writeCode(this.acCodes[END_OF_BLOCK]);
    }
  }

  /** Pads the last byte with ones. */
  endScan(): void {
    this.writeCode({ bits: 0x7f, bitCount: 7 });
  }

  /** Returns the complete bytes since the previous call. */
  takeBytes(): Uint8Array {
    return new Uint8Array(this.bytes.splice(0));
  }

  private writeValue(codes: Code[], zeroCount: number, value: number): void {
    const bitCount = 32 - Math.clz32(Math.abs(value));
    this.writeCode(codes[(zeroCount << 4) | bitCount]);
    this.writeCode({ bits: value < 0 ? value + (1 << bitCount) - 1 : value, bitCount });
  }

  private writeCode({ bits, bitCount }: Code): void {
    this.pendingBits = (this.pendingBits << bitCount) | bits;
    this.pendingBitCount += bitCount;
    while (this.pendingBitCount >= 8) {
      this.pendingBitCount -= 8;
      const byte = (this.pendingBits >> this.pendingBitCount) & 0xff;
      this.bytes.push(byte);
      if (byte === 0xff) {
        // The stuffed zero tells data from a marker.
        this.bytes.push(0);
      }
    }
  }
}

/** Returns the codes by symbol (ITU-T T.81, annex C). */
function assignCodes({ codeCounts, symbols }: HuffmanTable): Code[] {
  const codes: Code[] = [];
  const remainingSymbols = [...symbols];
  let bits = 0;
  for (const [index, codeCount] of codeCounts.entries()) {
    for (const symbol of remainingSymbols.splice(0, codeCount)) {
      codes[symbol] = { bits, bitCount: index + 1 };
      bits += 1;
    }
    bits <<= 1;
  }
  return codes;
}
