import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';

import { defineMessages } from '../../i18n/defineMessages';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from './TextField';

const useMessages = defineMessages('passwordField', {
  en: { show: 'Show characters', hide: 'Hide characters' },
  es: { show: 'Mostrar caracteres', hide: 'Ocultar caracteres' },
});

export function PasswordField(props: TextFieldProps): ReactElement {
  const t = useMessages();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'hide' : 'show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
