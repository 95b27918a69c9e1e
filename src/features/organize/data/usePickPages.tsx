import { usePickDocuments } from '../../../components/documents/usePickDocuments';
import { useDialogs } from '../../../components/sheets/useDialogs';
import type { Document } from '../../../core/entities/Document';
import { listPages, type ArrangedPage } from '../../../core/pages/pageArrangement';
import { useRuntime } from '../../../hooks/useRuntime';
import { PagePicker } from '../components/PagePicker';
import { useOrganizeMessages } from '../useOrganizeMessages';

/** Returns the function that asks for a document, and then for its pages to insert in `target`. */
export function usePickPages(target: Document): () => Promise<ArrangedPage[] | undefined> {
  const t = useOrganizeMessages();
  const { passwords, services, storage } = useRuntime();
  const dialogs = useDialogs();
  const pickDocuments = usePickDocuments();

  async function confirmProtection({ encrypted, title }: Document): Promise<boolean> {
    if (!encrypted || target.encrypted) {
      return true;
    }
    return dialogs.confirm({
      title: t('inheritPasswordTitle'),
      description: t('inheritPasswordDescription', { title }),
      confirmLabel: t('inheritPassword'),
    });
  }

  return async () => {
    const [documentId] = await pickDocuments({ allowsMultiple: false });
    const source = storage.documents.findDocument(documentId);
    if (
      !source ||
      !(await passwords.requestPassword(source, 'user')) ||
      !(await confirmProtection(source))
    ) {
      return undefined;
    }
    // The page count of a protected document is known only once it has been unlocked.
    const pages = listPages(storage.documents.getDocument(documentId), services.createId());
    return dialogs.openSheet<ArrangedPage[]>({
      title: source.title,
      isTall: true,
      render: (close) => <PagePicker pages={pages} onPick={close} />,
    });
  };
}
