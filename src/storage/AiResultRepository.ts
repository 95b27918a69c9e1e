import { and, desc, eq, type SQL } from 'drizzle-orm';

import type { Summary } from '../core/entities/Summary';
import type { Databases } from './database/Databases';
import type { Database } from './database/openDatabase';
import { pageTranslations, summaries } from './database/schema/aiResults';
import type { DocumentRepository } from './DocumentRepository';

export interface TranslationKey {
  documentId: string;
  languageCode: string;
}

/** Summaries and translated pages, kept so that the user pays for each once. */
export class AiResultRepository {
  private readonly databases: Databases;
  private readonly documents: DocumentRepository;

  constructor(databases: Databases, documents: DocumentRepository) {
    this.databases = databases;
    this.documents = documents;
  }

  async findSummary(documentId: string): Promise<Summary | null> {
    const rows = await this.getDatabase(documentId)
      .select()
      .from(summaries)
      .where(eq(summaries.documentId, documentId));
    return rows.at(0) ?? null;
  }

  async saveSummary(summary: Summary): Promise<void> {
    await this.documents.writeDerivedData(summary.documentId, (_document, database) => {
      this.documents.assertNotErased(summary.documentId, summary.revisionId);
      return database
        .insert(summaries)
        .values(summary)
        .onConflictDoUpdate({ target: summaries.documentId, set: summary });
    });
  }

  /** Returns the language that a page of the document was last translated into. */
  async findTranslationLanguage(documentId: string): Promise<string | null> {
    const rows = await this.getDatabase(documentId)
      .select({ languageCode: pageTranslations.languageCode })
      .from(pageTranslations)
      .where(eq(pageTranslations.documentId, documentId))
      .orderBy(desc(pageTranslations.id))
      .limit(1);
    return rows.at(0)?.languageCode ?? null;
  }

  async getTranslationsBySourceText(key: TranslationKey): Promise<Map<string, string>> {
    const rows = await this.getDatabase(key.documentId)
      .select()
      .from(pageTranslations)
      .where(matchTranslations(key));
    return new Map(rows.map(({ sourceText, text }) => [sourceText, text]));
  }

  async addTranslation(
    { documentId, languageCode }: TranslationKey,
    { revisionId, sourceText, text }: { revisionId: string; sourceText: string; text: string },
  ): Promise<void> {
    await this.documents.writeDerivedData(documentId, (_document, database) => {
      this.documents.assertNotErased(documentId, revisionId);
      return database
        .insert(pageTranslations)
        .values({ documentId, languageCode, sourceText, text });
    });
  }

  async deleteTranslations(key: TranslationKey): Promise<void> {
    await this.documents.writeDerivedData(key.documentId, (_document, database) =>
      database.delete(pageTranslations).where(matchTranslations(key)),
    );
  }

  private getDatabase(documentId: string): Database {
    return this.databases.getDatabase(this.documents.getDocument(documentId));
  }
}

function matchTranslations({ documentId, languageCode }: TranslationKey): SQL | undefined {
  return and(
    eq(pageTranslations.documentId, documentId),
    eq(pageTranslations.languageCode, languageCode),
  );
}
