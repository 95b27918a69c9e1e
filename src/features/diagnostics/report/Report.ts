import { compact } from 'es-toolkit';

import type { NoticeTone } from '../../../components/Notice';

export interface ReportRow {
  label: string;
  value?: string;
  description?: string;
}

export interface ReportSection {
  title: string;
  rows: ReportRow[];
  footnote?: string;
}

/** A diagnosis in the user's words, for both the screen and the shared file. */
export interface Report {
  summary: { tone: NoticeTone; message: string };
  sections: ReportSection[];
}

export function formatReportText(title: string, { summary, sections }: Report): string {
  const paragraphs = sections.map((section) =>
    compact([section.title, ...section.rows.map(formatRow), section.footnote]).join('\n'),
  );
  return `${[title, summary.message, ...paragraphs].join('\n\n')}\n`;
}

function formatRow({ label, value, description }: ReportRow): string {
  const fact = compact([label, value]).join(': ');
  return description === undefined ? `- ${fact}` : `- ${fact}\n  ${description}`;
}
