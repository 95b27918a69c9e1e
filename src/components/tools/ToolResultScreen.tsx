import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import FileIcon from 'lucide-react-native/icons/file';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import type { Document } from '../../core/entities/Document';
import type { LocalFile } from '../../core/ports/FileStore';
import { useAction } from '../../hooks/useAction';
import { useDocumentsById } from '../../hooks/useDocuments';
import { useRuntime } from '../../hooks/useRuntime';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { deleteFiles } from '../../use-cases/deleteFiles';
import { shareFiles } from '../../use-cases/sharing/shareFiles';
import type { ToolResult } from '../../use-cases/tools/Tool';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DocumentRow } from '../documents/DocumentRow';
import { useShareDocuments } from '../documents/useShareDocuments';
import { GroupedCard } from '../GroupedCard';
import { Headline } from '../Headline';
import { Icon } from '../Icon';
import { openDocument } from '../navigation';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { ScrollScreen } from '../Screen';
import { useToolMenu } from './useToolMenu';
import { useToolMessages } from './useToolMessages';

const MAX_LISTED_OUTPUT_COUNT = 5;

interface ToolResultScreenProps {
  title: string;
  /** The input documents as they were before the job. */
  inputs: Document[];
  result: ToolResult<unknown>;
  onReset: () => void;
  children: ReactNode;
}

export function ToolResultScreen({
  title,
  inputs,
  result,
  onReset,
  children,
}: ToolResultScreenProps): ReactElement {
  const t = useToolMessages();
  const common = useCommonMessages();
  const { formatBytes } = useFormatters();
  const runtime = useRuntime();
  const showToolMenu = useToolMenu();
  const shareDocuments = useShareDocuments();
  const shareExports = useAction((_runtime, files: LocalFile[]) =>
    shareFiles(runtime, files, inputs.at(0)?.title ?? title),
  );

  // The user can edit or delete an output and come back here.
  const documents = useDocumentsById(result.documents.map(({ id }) => id));
  const { exportedFiles } = result;
  const outputCount = documents.length + exportedFiles.length;
  const hasOutputs = result.documents.length + exportedFiles.length > 0;
  const protectedInput = inputs.find((input) => input.encrypted);
  const hasProtectedCopy = documents.some(
    ({ id, encrypted }) => encrypted && !inputs.some((input) => input.id === id),
  );

  // Exports are not encrypted, even those of a protected document.
  useEffect(() => () => void deleteFiles(runtime, exportedFiles), [runtime, exportedFiles]);

  function openOutputs(): void {
    if (documents.length === 1) {
      openDocument(documents[0].id);
      return;
    }
    const { folderId } = documents[0];
    const isOneFolder = documents.every((document) => document.folderId === folderId);
    router.dismissTo({
      pathname: '/',
      params: { folderId: isOneFolder && folderId ? folderId : '' },
    });
  }

  const footer = outputCount > 0 && (
    <ButtonRow>
      <Button
        variant={documents.length > 0 ? 'outlined' : 'filled'}
        icon={Share}
        label={common('share')}
        isBusy={shareDocuments.isPending || shareExports.isPending}
        onPress={() =>
          documents.length > 0
            ? shareDocuments.mutate(documents)
            : shareExports.mutate(exportedFiles)
        }
      />
      {documents.length > 0 && <Button label={common('open')} onPress={openOutputs} />}
    </ButtonRow>
  );
  return (
    <ScrollScreen title={title} footer={footer}>
      {hasOutputs ? (
        <Headline
          icon={Check}
          iconColor="success"
          title={t(exportedFiles.length > 0 ? 'readyToShare' : 'savedToLibrary')}
        />
      ) : (
        <Headline icon={Info} title={t('unchanged')} />
      )}
      {result.isSignedCopy && <Notice message={t('signedCopy')} />}
      {protectedInput && hasProtectedCopy && (
        <Notice message={t('protectionKept', { title: protectedInput.title })} />
      )}
      {children}
      {outputCount > 0 && (
        <GroupedCard caption={t('result')}>
          {documents.slice(0, MAX_LISTED_OUTPUT_COUNT).map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              onPress={() => openDocument(document.id)}
            />
          ))}
          {exportedFiles.slice(0, MAX_LISTED_OUTPUT_COUNT).map((file) => (
            <Row
              key={file.uri}
              icon={FileIcon}
              label={file.name}
              description={formatBytes(file.sizeBytes)}
              trailing={<Icon icon={Share} color="textSecondary" />}
              onPress={() => shareExports.mutate([file])}
            />
          ))}
          {outputCount > MAX_LISTED_OUTPUT_COUNT && (
            <Row label={t('moreOutputs', { count: outputCount - MAX_LISTED_OUTPUT_COUNT })} />
          )}
        </GroupedCard>
      )}
      <GroupedCard>
        {documents.length > 0 && (
          <Row
            icon={LayoutGrid}
            label={t('continueWithTool')}
            onPress={() => showToolMenu(documents.map(({ id }) => id))}
          />
        )}
        <Row icon={SlidersHorizontal} label={t('backToOptions')} onPress={onReset} />
      </GroupedCard>
    </ScrollScreen>
  );
}
