import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import notices from '../../../assets/generated/notices.json';
import { AppText } from '../../components/AppText';
import { ContentColumn } from '../../components/ContentColumn';
import { Header } from '../../components/Header';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useOpenSheet } from '../../components/sheets/SheetProvider';
import { useAboutMessages } from '../../i18n/useAboutMessages';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';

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
      <ContentColumn>
        <FlashList
          data={notices}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => renderNotice(item)}
          contentContainerStyle={{ paddingBottom: bottom }}
        />
      </ContentColumn>
    </Screen>
  );
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyles((colors) => ({
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.md,
    backgroundColor: colors.border,
  },
}));
