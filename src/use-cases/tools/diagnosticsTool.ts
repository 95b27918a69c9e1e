import type { EngineInputFile } from '../../core/engine/protocol';
import { diagnoseDocument, type Diagnosis } from '../../core/operations/diagnoseDocument';
import type { Tool } from './Tool';

interface DiagnosticsOptions {
  /** A file from outside the Library, in place of an input document. */
  pickedFile?: EngineInputFile;
}

export const diagnosticsTool: Tool<DiagnosticsOptions, Diagnosis> = {
  id: 'diagnostics',
  async execute({ options: { pickedFile }, runOperation }) {
    const extraFiles = pickedFile ? [pickedFile] : [];
    const { result } = await runOperation(diagnoseDocument, {}, { extraFiles });
    return { outputs: [], details: result };
  },
};
