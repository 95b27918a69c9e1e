import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { FontSample } from '../../components/fonts/FontSample';
import { useFontChoices } from '../../components/fonts/useFontChoices';
import { useFontMessages } from '../../components/fonts/useFontMessages';
import { useImportFonts } from '../../components/fonts/useImportFonts';
import { GroupedCard } from '../../components/GroupedCard';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/Screen';
import { useDialogs } from '../../components/sheets/useDialogs';
import { useToolNames } from '../../components/tools/useToolNames';
import type { FontAsset } from '../../core/entities/FontAsset';
import { useAction } from '../../hooks/useAction';
import { deleteFont } from '../../use-cases/fonts';

export function FontsScreen(): ReactElement {
  const t = useFontMessages();
  const toolNames = useToolNames();
  const dialogs = useDialogs();
  const { bundledFonts, importedFonts } = useFontChoices();
  const importFonts = useImportFonts();

  const confirmDeletion = useAction(async (runtime, font: FontAsset) => {
    const isConfirmed = await dialogs.confirmDeletion({
      title: t('deleteTitle', { family: font.family }),
      description: t('deleteDescription'),
    });
    if (isConfirmed) {
      await deleteFont(runtime, font);
    }
  });

  const importButton = (
    <Button
      icon={Plus}
      label={t('import')}
      isBusy={importFonts.isPending}
      onPress={importFonts.mutate}
    />
  );
  return (
    <ScrollScreen title={toolNames('fonts')} footer={importButton}>
      <GroupedCard caption={t('imported')}>
        {importedFonts.length === 0 && (
          <Row icon={Type} label={t('emptyTitle')} description={t('emptyMessage')} />
        )}
        {importedFonts.map((font) => (
          <FontSample
            key={font.id}
            font={font}
            trailing={
              <IconButton
                variant="plain"
                icon={Trash}
                label={t('deleteFont', { family: font.family })}
                onPress={() => confirmDeletion.mutate(font)}
              />
            }
          />
        ))}
      </GroupedCard>
      <GroupedCard caption={t('bundled')}>
        {bundledFonts.map((font) => (
          <FontSample key={font.id} font={font} />
        ))}
      </GroupedCard>
    </ScrollScreen>
  );
}
