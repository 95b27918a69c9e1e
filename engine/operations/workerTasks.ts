import { renderPageFileTask } from '../pdf/pdfium/renderPageFiles';
import type { Task } from '../runtime/tasks/Task';
import { extractPageTextTask } from './extract-text/extractPageTextTask';

/** A task Worker compiles all that these import when it starts, so none of them imports pdf-lib. */
export const workerTasks: Task[] = [extractPageTextTask, renderPageFileTask];
