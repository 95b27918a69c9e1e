import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MeasuredView } from '../../../components/MeasuredView';
import type { FormField } from '../../../core/entities/FormField';
import { createStyles } from '../../../theme/createStyles';
import { CENTERED_COLUMN, PAPER_COLOR, RADIUS, SPACING } from '../../../theme/tokens';
import { useWindowClass } from '../../../theme/useWindowClass';
import { useIsKeyboardVisible } from '../data/useIsKeyboardVisible';
import type { OpenForm } from '../OpenForm';
import { FieldPreview } from './FieldPreview';

const WINDOW_HEIGHT_FRACTIONS = { phone: 0.19, tablet: 0.34 };
/** Leaves more room to the content while the keyboard is open. */
const KEYBOARD_HEIGHT_FACTOR = 0.7;

interface FieldPreviewLayoutProps {
  form: OpenForm;
  field: FormField;
  onSelectField?: (field: FormField) => void;
  children: ReactNode;
}

/** Shows the page around a field above `children`, or beside them on a tablet in landscape. */
export function FieldPreviewLayout({
  form,
  field: { location },
  onSelectField,
  children,
}: FieldPreviewLayoutProps): ReactElement {
  const styles = useStyles();
  const { isTablet, isLandscapeTablet } = useWindowClass();
  const heightFraction =
    WINDOW_HEIGHT_FRACTIONS[isTablet ? 'tablet' : 'phone'] *
    (useIsKeyboardVisible() ? KEYBOARD_HEIGHT_FACTOR : 1);
  const height = Math.round(useWindowDimensions().height * heightFraction);
  return (
    <View style={[styles.fill, isLandscapeTablet && styles.panes]}>
      <View style={isLandscapeTablet ? styles.sidePreview : [styles.topPreview, { height }]}>
        <View style={styles.viewport}>
          <MeasuredView>
            {(viewport) =>
              location && (
                <FieldPreview
                  form={form}
                  location={location}
                  viewport={viewport}
                  onSelectField={onSelectField}
                />
              )
            }
          </MeasuredView>
        </View>
      </View>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  panes: { flexDirection: 'row' },
  sidePreview: { width: '54%', paddingLeft: SPACING.md, paddingBottom: SPACING.md },
  topPreview: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.md, marginBottom: SPACING.sm },
  viewport: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.outline,
    backgroundColor: PAPER_COLOR,
  },
}));
