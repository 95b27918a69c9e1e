import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FontSample } from './FontSample';
import { useFontChoices } from './useFontChoices';
import { useFontMessages } from './useFontMessages';
import { useImportFonts } from './useImportFonts';

interface FontPickerProps {
  value: string;
  onSelect: (fontId: string) => void;
}

export function FontPicker({ value, onSelect }: FontPickerProps): ReactElement {
  const t = useFontMessages();
  const { bundledFonts, importedFonts } = useFontChoices();
  const importFonts = useImportFonts();
  return (
    <>
      <GroupedCard>
        {[...bundledFonts, ...importedFonts].map((font) => (
          <Touchable
            key={font.id}
            role="radio"
            aria-label={font.family}
            aria-checked={font.id === value}
            onPress={() => onSelect(font.id)}
          >
            <FontSample
              font={font}
              trailing={font.id === value && <Icon icon={Check} color="accent" />}
            />
          </Touchable>
        ))}
      </GroupedCard>
      <Button
        variant="outlined"
        icon={Plus}
        label={t('import')}
        isBusy={importFonts.isPending}
        onPress={importFonts.mutate}
      />
    </>
  );
}
