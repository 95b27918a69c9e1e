import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListTree from 'lucide-react-native/icons/list-tree';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';

import type { PageNavigationProps } from '../../../components/documents/PageChooser';
import { useDocumentMenu } from '../../../components/documents/useDocumentMenu';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { navigateBack } from '../../../components/navigation';
import { useOpenSheet } from '../../../components/sheets/SheetProvider';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { useWindowClass } from '../../../theme/useWindowClass';
import { usePrintAction } from '../data/usePrintAction';
import { useViewerMessages } from '../useViewerMessages';
import { OutlineList } from './OutlineList';

export function ViewerHeader({
  onFind,
  ...navigationProps
}: PageNavigationProps & { onFind: () => void }): ReactElement {
  const { document, onGoToPage } = navigationProps;
  const t = useViewerMessages();
  const common = useCommonMessages();
  const openSheet = useOpenSheet();
  const { isTablet } = useWindowClass();
  const showDocumentMenu = useDocumentMenu(navigateBack);
  const { isInToolbar, ...printAction } = usePrintAction(document);

  async function showOutline(): Promise<void> {
    const pageIndex = await openSheet<number>({
      title: t('contents'),
      isTall: true,
      render: (close) => <OutlineList {...navigationProps} onGoToPage={close} />,
    });
    if (pageIndex !== undefined) {
      onGoToPage(pageIndex);
    }
  }

  const outlineAction = { icon: ListTree, label: t('contents'), onPress: () => void showOutline() };
  const menuItems = [outlineAction, { ...printAction, isHidden: isInToolbar }];
  const actions = (
    <>
      {isTablet && <IconButton {...outlineAction} />}
      <IconButton icon={Search} label={t('find')} onPress={onFind} />
      <IconButton
        icon={Ellipsis}
        label={common('more')}
        onPress={() => showDocumentMenu(document, menuItems)}
      />
    </>
  );
  return <Header title={document.title} actions={actions} />;
}
