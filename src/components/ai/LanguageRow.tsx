import { sortBy } from 'es-toolkit';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';

import { TARGET_LANGUAGES } from '../../core/ai/languages';
import { foldCharacters } from '../../core/search/normalizeText';
import type { Option } from '../form/OptionList';
import { SearchableOptionList } from '../form/SearchableOptionList';
import { Row } from '../Row';
import { useDialogs } from '../sheets/useDialogs';
import { useLanguageName } from './useLanguageName';

interface LanguageRowProps {
  label: string;
  /** A language code, or the value of `leadingOption`. */
  value: string;
  onChange: (value: string) => void;
  leadingOption?: Option<string>;
}

/** Chooses the language that the model writes in. */
export function LanguageRow({
  label,
  value,
  onChange,
  leadingOption,
}: LanguageRowProps): ReactElement {
  const dialogs = useDialogs();
  const getLanguageName = useLanguageName();
  const languageOptions = TARGET_LANGUAGES.map(({ code, nativeName }) => ({
    value: code,
    label: getLanguageName(code),
    description: nativeName,
  }));
  const options = [
    ...(leadingOption ? [leadingOption] : []),
    ...sortBy(languageOptions, [(option) => foldCharacters(option.label)]),
  ];

  async function chooseLanguage(): Promise<void> {
    const selectedValue = await dialogs.openSheet<string>({
      title: label,
      isTall: true,
      render: (close) => <SearchableOptionList options={options} value={value} onChange={close} />,
    });
    if (selectedValue !== undefined) {
      onChange(selectedValue);
    }
  }

  return (
    <Row
      icon={Languages}
      label={label}
      value={options.find((option) => option.value === value)?.label}
      onPress={() => void chooseLanguage()}
    />
  );
}
