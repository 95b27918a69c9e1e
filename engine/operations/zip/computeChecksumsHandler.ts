import CRC32 from 'crc-32';

import { computeChecksums } from '../../../src/core/operations/computeChecksums';
import { implementOperation } from '../../runtime/implementOperation';
import { READ_SIZE_BYTES } from './InputFileReader';

export const computeChecksumsHandler = implementOperation(
  computeChecksums,
  async (_options, { inputFiles }) => {
    const checksums: number[] = [];
    for (const file of inputFiles) {
      let checksum = 0;
      for (let position = 0; position < file.sizeBytes; position += READ_SIZE_BYTES) {
        checksum = CRC32.buf(await file.readRange(position, READ_SIZE_BYTES), checksum);
      }
      checksums.push(checksum >>> 0);
    }
    return { checksums };
  },
);
