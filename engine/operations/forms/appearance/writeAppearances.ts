import type { FontEmbedder } from '../../../pdf/text/FontEmbedder';
import { isToggle, type Field } from '../Field';
import { writeTextAppearances } from './writeTextAppearances';
import { writeToggleAppearances } from './writeToggleAppearances';

/** Makes the widgets of a field that takes a value show its current one. */
export async function writeAppearances(field: Field, fonts: FontEmbedder): Promise<void> {
  if (isToggle(field)) {
    writeToggleAppearances(field);
  } else {
    await writeTextAppearances(field, fonts);
  }
}
