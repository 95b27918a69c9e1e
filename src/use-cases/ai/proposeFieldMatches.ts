import { parseJsonReply } from '../../core/ai/parseJsonReply';
import {
  aiMatchReplySchema,
  createAiMatchPrompts,
  numberFields,
} from '../../core/autofill/aiMatchPrompt';
import { mentionsOtherParty } from '../../core/autofill/fieldMeaning';
import { fitValueToField } from '../../core/autofill/fitValueToField';
import { listProfileEntries } from '../../core/autofill/listProfileEntries';
import { canAutofill, matchProfile, type FieldMatch } from '../../core/autofill/matchProfile';
import type { FormField } from '../../core/entities/FormField';
import { isNamedProfileKey } from '../../core/entities/Profile';
import type { FieldChanges } from '../../core/forms/fieldValues';
import type { Runtime } from '../Runtime';
import { assertToolUnlocked } from '../tools/assertToolUnlocked';
import { connectToModel, type ModelOptions } from './connectToModel';

const OWN_NAME_KEYS = ['fullName', 'firstName', 'lastName'];

interface MatchRequest extends ModelOptions {
  fields: FormField[];
  changes: FieldChanges;
  onProgress?: (fraction: number) => void;
}

/**
 * Asks the model about the empty fields that Autofill cannot match. Only the fields' names and the
 * profile's keys are sent: the values are looked up afterwards, on the device.
 */
export async function proposeFieldMatches(
  runtime: Runtime,
  { fields, changes, onProgress, ...modelOptions }: MatchRequest,
): Promise<FieldMatch[]> {
  assertToolUnlocked(runtime, 'aiMatch');
  const profile = runtime.storage.profile.getValue();
  const entries = listProfileEntries(profile);
  const keys = [...entries.keys()].filter(
    (key) => isNamedProfileKey(key) || Object.hasOwn(profile.fields, key),
  );
  const matchedFields = new Set(matchProfile(fields, changes, profile).map(({ field }) => field));
  const unmatchedFields = fields.filter(
    (field) => canAutofill(changes, field) && !matchedFields.has(field),
  );
  if (unmatchedFields.length === 0 || keys.length === 0) {
    return [];
  }

  const numberedFields = numberFields(unmatchedFields, [...entries.values()]);
  const model = await connectToModel(runtime, modelOptions);
  const keysByFieldNumber = await model.fitToContext(async (maxPromptTokens) => {
    const prompts = createAiMatchPrompts(numberedFields, keys, maxPromptTokens);
    const reply: Record<string, unknown> = {};
    for (const [index, prompt] of prompts.entries()) {
      Object.assign(reply, parseJsonReply(await model.requestText(prompt), aiMatchReplySchema));
      onProgress?.((index + 1) / prompts.length);
    }
    return reply;
  });

  return unmatchedFields.flatMap((field, index) => {
    const key = keys.find((candidate) => candidate === keysByFieldNumber[index + 1]);
    if (!key || (OWN_NAME_KEYS.includes(key) && mentionsOtherParty(field.label))) {
      return [];
    }
    const value = fitValueToField(field, key, entries.get(key) ?? '');
    return value ? { field, key, value } : [];
  });
}
