import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card, Section } from '../../../components/GroupedCard';
import { ScreenFooter } from '../../../components/Screen';
import type { FieldMatch } from '../../../core/autofill/matchProfile';
import { formatFieldValue } from '../../../core/forms/fieldValues';
import { useProfileKeyLabel } from '../../../i18n/useProfileKeyLabel';
import { CENTERED_COLUMN, SPACING } from '../../../theme/tokens';
import type { OpenForm } from '../OpenForm';
import { useFillMessages } from '../useFillMessages';
import { FieldPreviewLayout } from './FieldPreviewLayout';

export interface AiMatchProps {
  form: OpenForm;
  onAccept: (match: FieldMatch) => void;
  onClose: () => void;
}

/** Walks through the proposed matches, of which there is at least one, and closes after the last. */
export function AiMatchSteps({
  form,
  matches,
  onAccept,
  onClose,
}: AiMatchProps & { matches: FieldMatch[] }): ReactElement {
  const t = useFillMessages();
  const getKeyLabel = useProfileKeyLabel();
  const [stepIndex, setStepIndex] = useState(0);
  const match = matches[stepIndex];

  function goToNextStep(): void {
    if (stepIndex + 1 < matches.length) {
      setStepIndex(stepIndex + 1);
    } else {
      onClose();
    }
  }

  function acceptMatch(): void {
    onAccept(match);
    goToNextStep();
  }

  return (
    <FieldPreviewLayout form={form} field={match.field}>
      <ScrollView contentContainerStyle={styles.content}>
        <Section
          caption={t('aiMatchStep', { stepNumber: stepIndex + 1, stepCount: matches.length })}
          footnote={t('aiMatchPrivacy')}
        >
          <Card aria-live="polite">
            <View style={styles.entry}>
              <AppText variant="caption" color="textSecondary">
                {t('formAsks')}
              </AppText>
              <AppText variant="bodyStrong">{match.field.label}</AppText>
            </View>
            <View style={styles.entry}>
              <AppText variant="caption" color="textSecondary">
                {t('suggestion', { key: getKeyLabel(match.key) })}
              </AppText>
              <AppText variant="heading" color="accent">
                {formatFieldValue(match.field, match.value)}
              </AppText>
            </View>
          </Card>
        </Section>
      </ScrollView>
      <ScreenFooter>
        <ButtonRow>
          <Button variant="outlined" label={t('skip')} onPress={goToNextStep} />
          <Button label={t('accept')} onPress={acceptMatch} />
        </ButtonRow>
      </ScreenFooter>
    </FieldPreviewLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...CENTERED_COLUMN, padding: SPACING.md },
  entry: { gap: SPACING.xs },
});
