import { renderPageFileTask } from '../pdf/pdfium/renderPageFiles';
import type { Task } from '../runtime/tasks/Task';
import { comparePageTask } from './compare/comparePageTask';
import { analyzePageTask, listLineRowsTask } from './export/pageTasks';
import { extractPageTextTask } from './extract-text/extractPageTextTask';

/** A task Worker compiles all that these import when it starts, so none of them imports pdf-lib. */
export const workerTasks: Task[] = [
  analyzePageTask,
  comparePageTask,
  listLineRowsTask,
  extractPageTextTask,
  renderPageFileTask,
];
