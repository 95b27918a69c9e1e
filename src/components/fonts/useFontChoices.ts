import { bundledFontIdSchema, type FontAsset } from '../../core/entities/FontAsset';
import { useObservable } from '../../hooks/useObservable';
import { useRuntime } from '../../hooks/useRuntime';
import { useFontMessages } from './useFontMessages';

export type FontChoice = Pick<FontAsset, 'id' | 'family'>;

export function useFontChoices(): { bundledFonts: FontChoice[]; importedFonts: FontAsset[] } {
  const t = useFontMessages();
  const fonts = useObservable(useRuntime().storage.fonts.records);
  return {
    bundledFonts: bundledFontIdSchema.options.map((id) => ({ id, family: t(id) })),
    importedFonts: [...fonts].sort((first, second) => first.family.localeCompare(second.family)),
  };
}
