import { useCallback } from 'react';

import { toAppError } from '../core/AppError';
import { defineMessages } from './defineMessages';
import { englishErrorMessages } from './errorMessages.en';
import { spanishErrorMessages } from './errorMessages.es';

const useMessages = defineMessages('errors', {
  en: englishErrorMessages,
  es: spanishErrorMessages,
});

/** Returns the function that explains any error in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const t = useMessages();
  return useCallback(
    (error) => {
      const { code, details } = toAppError(error);
      return t(code, details);
    },
    [t],
  );
}
