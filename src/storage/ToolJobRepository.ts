import { eq, inArray, notInArray } from 'drizzle-orm';

import type { ToolJob } from '../core/entities/ToolJob';
import type { Database } from './database/openDatabase';
import { toolJobs } from './database/schema/toolJobs';

const UNFINISHED_STATUSES: ToolJob['status'][] = ['queued', 'running'];

export class ToolJobRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async listJobs(statuses = UNFINISHED_STATUSES): Promise<ToolJob[]> {
    return this.database.select().from(toolJobs).where(inArray(toolJobs.status, statuses));
  }

  async addJob(job: ToolJob): Promise<void> {
    await this.database.insert(toolJobs).values(job);
  }

  async updateJob(jobId: string, changes: Partial<ToolJob>): Promise<void> {
    await this.database.update(toolJobs).set(changes).where(eq(toolJobs.id, jobId));
  }

  async deleteFinishedJobs(): Promise<void> {
    await this.database.delete(toolJobs).where(notInArray(toolJobs.status, UNFINISHED_STATUSES));
  }
}
