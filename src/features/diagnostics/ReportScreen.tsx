import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ProgressCard } from '../../components/ProgressCard';
import { ErrorState } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { useToolNames } from '../../components/tools/useToolNames';
import { hasErrorCode } from '../../core/AppError';
import { useAction } from '../../hooks/useAction';
import { useCommonMessages } from '../../i18n/useCommonMessages';
import { useFormatters } from '../../i18n/useFormatters';
import { shareText } from '../../use-cases/sharing/shareText';
import { FilePasswordForm, type PasswordSubmission } from './components/FilePasswordForm';
import { ReportView } from './components/ReportView';
import { useDiagnosis, type DiagnosisInput } from './data/useDiagnosis';
import { createReport } from './report/createReport';
import { formatReportText } from './report/Report';
import { useDiagnosticsMessages } from './useDiagnosticsMessages';

interface ReportScreenProps {
  input: DiagnosisInput;
  title: string;
  onCancel: () => void;
  /** The source card. */
  children: ReactNode;
}

export function ReportScreen({
  input,
  title,
  onCancel,
  children,
}: ReportScreenProps): ReactElement {
  const t = useDiagnosticsMessages();
  const common = useCommonMessages();
  const toolNames = useToolNames();
  const formatters = useFormatters();
  const [submission, setSubmission] = useState<PasswordSubmission>();
  const { query, progress } = useDiagnosis(input, submission?.password);
  const report = query.data && createReport(query.data, t, formatters);
  const reportTitle = t('reportTitle', { title });
  const shareReport = useAction((runtime, text: string) =>
    shareText(runtime, `${reportTitle}.txt`, text),
  );

  function renderContent(): ReactElement {
    if (report) {
      return <ReportView report={report} />;
    }
    if (input.file && hasErrorCode(query.error, 'passwordRequired', 'wrongPassword')) {
      return (
        <FilePasswordForm
          error={query.error}
          lastSubmission={submission}
          onSubmit={setSubmission}
        />
      );
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    }
    return (
      <>
        <ProgressCard label={t('checking')} fraction={progress} />
        <Button variant="outlined" label={common('cancel')} onPress={onCancel} />
      </>
    );
  }

  const footer = report && (
    <Button
      icon={Share}
      label={t('shareReport')}
      isBusy={shareReport.isPending}
      onPress={() => shareReport.mutate(formatReportText(reportTitle, report))}
    />
  );
  return (
    <ScrollScreen title={toolNames('diagnostics')} footer={footer}>
      {children}
      {renderContent()}
    </ScrollScreen>
  );
}
