import { useMemo, type ReactElement } from 'react';

import { QueryView } from '../../components/QueryView';
import { listFormFields } from '../../core/operations/listFormFields';
import { useDocumentQuery } from '../../hooks/useDocumentQuery';
import { FillEditor, type FillEditorProps } from './components/FillEditor';
import { NoFieldsScreen } from './components/NoFieldsScreen';
import { useFillMessages } from './useFillMessages';

export function FillScreen(props: Omit<FillEditorProps, 'fields'>): ReactElement {
  const t = useFillMessages();
  const { document } = props;
  const query = useDocumentQuery(listFormFields, document, {});
  const fields = useMemo(
    () =>
      (query.data?.result.fields ?? [])
        .filter(({ location, type }) => location !== null && type !== 'button')
        .map((field, index) => ({
          ...field,
          label: field.label || t('unlabelledField', { fieldNumber: index + 1 }),
        })),
    [query.data, t],
  );
  return (
    <QueryView query={query} screenTitle={document.title}>
      {({ result }) => {
        if (fields.every(({ type }) => type === 'signature')) {
          return (
            <NoFieldsScreen
              document={document}
              pageIndex={props.initialPageIndex}
              isDynamicXfa={result.hasXfa && result.fields.length === 0}
            />
          );
        }
        return <FillEditor {...props} fields={fields} />;
      }}
    </QueryView>
  );
}
