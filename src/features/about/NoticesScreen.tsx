import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import notices from '../../../assets/generated/notices.json';
import { AppText } from '../../components/AppText';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useAboutMessages } from '../../i18n/useAboutMessages';

export function NoticesScreen(): ReactElement {
  const t = useAboutMessages();
  const openSheet = useOpenSheet();
  const { bottom } = useSafeAreaInsets();

  function renderNotice({
    names: [name, ...otherNames],
    text,
  }: (typeof notices)[number]): ReactElement {
    const render = (): ReactElement => <AppText variant="caption">{text}</AppText>;
    const hasOtherNames = otherNames.length > 0;
    const description = hasOtherNames ? otherNames.join(', ') : undefined;
    return (
      <Row
        label={name}
        description={hasOtherNames ? t('otherPackages', { count: otherNames.length }) : undefined}
        onPress={() => void openSheet({ title: name, description, render })}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('notices')} />
      <FlashList
        data={notices}
        renderItem={({ item }) => renderNotice(item)}
        contentContainerStyle={{ paddingBottom: bottom }}
      />
    </Screen>
  );
}
