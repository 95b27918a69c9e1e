import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useBackupStatus } from '../../../components/backup/useBackupStatus';
import { Card } from '../../../components/GroupedCard';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { isBackupDue } from '../../../core/backup/isBackupDue';
import { useDocuments } from '../../../hooks/useDocuments';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import { defineMessages } from '../../../i18n/defineMessages';
import { SPACING } from '../../../theme/tokens';

const useMessages = defineMessages('backupReminder', {
  en: { backUp: 'Make one', dismiss: 'Remind me later' },
  es: { backUp: 'Crear una', dismiss: 'Recordármelo más tarde' },
});

export function BackupReminder(): ReactElement | null {
  const t = useMessages();
  const status = useBackupStatus();
  const updateSettings = useUpdateSettings();
  const [mountedAtMs] = useState(Date.now);
  if (!isBackupDue(useDocuments(), useSettings(), mountedAtMs)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => router.push('/settings/backup')} style={styles.link}>
        <Icon icon={CloudOff} color="warning" size={18} />
        <View style={styles.texts}>
          <AppText variant="caption" style={styles.status}>
            {status}
          </AppText>
          <AppText variant="captionStrong" color="accent">
            {t('backUp')}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        icon={X}
        label={t('dismiss')}
        onPress={() => updateSettings({ backupReminderDismissedAt: new Date().toISOString() })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.xs,
  },
  link: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  status: { flexGrow: 1, maxWidth: '100%' },
});
