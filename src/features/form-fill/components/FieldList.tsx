import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { FieldValue, FormField } from '../../../core/entities/FormField';
import { getFieldValue } from '../../../core/forms/fieldValues';
import type { FillState } from '../../../core/forms/fillState';
import { useCommonMessages } from '../../../i18n/useCommonMessages';
import { CENTERED_COLUMN, SPACING } from '../../../theme/tokens';
import { FieldRow } from './FieldRow';

/** An input is at the bottom of its row, so a row goes near the bottom of the visible list. */
const INPUT_VIEW_POSITION = 0.9;

export interface FieldListHandle {
  scrollToField(field: FormField): void;
  /** Activates the field, and focuses it if it takes text. */
  editField(field: FormField): void;
}

interface FieldListProps {
  ref: Ref<FieldListHandle>;
  fields: FormField[];
  state: FillState;
  activeField: FormField;
  onActivate: (field: FormField) => void;
  onChange: (field: FormField, value: FieldValue) => void;
}

/** The fields as one card per page. */
export function FieldList({
  ref,
  fields,
  state,
  activeField,
  onActivate,
  onChange,
}: FieldListProps): ReactElement {
  const common = useCommonMessages();
  const listRef = useRef<FlashListRef<FormField>>(null);
  const inputsByNameRef = useRef(new Map<string, TextInput | null>());
  const findIndex = ({ name }: FormField): number =>
    fields.findIndex((field) => field.name === name);
  const [initialIndex] = useState(() => findIndex(activeField));

  async function scrollToField(field: FormField, viewPosition: number): Promise<void> {
    await listRef.current?.scrollToIndex({ index: findIndex(field), viewPosition, animated: true });
  }

  async function editField(field: FormField): Promise<void> {
    if (field.type !== 'text' || field.isReadOnly) {
      Keyboard.dismiss();
    }
    onActivate(field);
    // Focusing before the scroll keeps further keystrokes out of the previous field.
    const mountedInput = inputsByNameRef.current.get(field.name);
    mountedInput?.focus();
    await scrollToField(field, INPUT_VIEW_POSITION);
    if (!mountedInput) {
      inputsByNameRef.current.get(field.name)?.focus();
    }
  }

  useImperativeHandle(ref, () => ({
    scrollToField: (field) => void scrollToField(field, 0),
    editField: (field) => void editField(field),
  }));

  const revealActiveInput = useEffectEvent(
    () => void scrollToField(activeField, INPUT_VIEW_POSITION),
  );
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => revealActiveInput());
    return () => subscription.remove();
  }, []);

  function goToNextField(index: number): void {
    const nextField = fields.slice(index + 1).find((field) => !field.isReadOnly);
    if (nextField) {
      void editField(nextField);
    } else {
      Keyboard.dismiss();
    }
  }

  function renderField(field: FormField, index: number): ReactElement {
    const pageIndex = field.location?.pageIndex ?? 0;
    const startsPage = fields[index - 1]?.location?.pageIndex !== pageIndex;
    return (
      <View style={styles.column}>
        {startsPage && (
          <AppText
            role="heading"
            variant="captionStrong"
            color="textSecondary"
            style={styles.caption}
          >
            {common('pageNumber', { pageNumber: pageIndex + 1 })}
          </AppText>
        )}
        <FieldRow
          // A recycled input would keep its focus and send keystrokes to another field.
          key={field.name}
          field={field}
          value={getFieldValue(state.changes, field)}
          isActive={field.name === activeField.name}
          isAutofilled={state.autofilledNames.includes(field.name)}
          startsCard={startsPage}
          endsCard={fields[index + 1]?.location?.pageIndex !== pageIndex}
          inputRef={(input) => void inputsByNameRef.current.set(field.name, input)}
          onActivate={() => onActivate(field)}
          onChange={(value) => onChange(field, value)}
          onSubmit={() => goToNextField(index)}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={fields}
      keyExtractor={(field) => field.name}
      initialScrollIndex={initialIndex}
      drawDistance={600}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => renderField(item, index)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  column: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.md,
  },
  caption: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
