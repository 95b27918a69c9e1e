import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useErrorMessage } from '../../i18n/useErrorMessage';
import type { ImportFailure } from '../../use-cases/documents/importDocuments';
import { Button } from '../Button';
import { GroupedCard } from '../GroupedCard';
import { Row } from '../Row';
import { useOpenSheet } from '../sheets/SheetProvider';
import { useDocumentMessages } from './useDocumentMessages';

/** Returns a function that explains each failure in a sheet, and does nothing without one. */
export function useShowImportFailures(): (failures: ImportFailure[]) => void {
  const t = useDocumentMessages();
  const common = useCommonMessages();
  const getErrorMessage = useErrorMessage();
  const openSheet = useOpenSheet();

  return (failures) => {
    if (failures.length === 0) {
      return;
    }
    void openSheet({
      title: t('importFailed', { count: failures.length }),
      render: (close) => (
        <>
          <GroupedCard>
            {failures.map(({ fileName, error }, index) => (
              <Row key={index} label={fileName} description={getErrorMessage(error)} />
            ))}
          </GroupedCard>
          <Button label={common('ok')} onPress={close} />
        </>
      ),
    });
  };
}
