import { Children, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { AppText } from './AppText';
import { Table } from './Table';
import { useOpenLink } from './useOpenLink';

/**
 * A document can instruct the model to put its text into a URL. So an image is only its
 * description, and a link opens after the user has seen where it leads.
 */
class OfflineRenderer extends Renderer {
  private readonly openLink: (url: string) => void;

  constructor(openLink: (url: string) => void) {
    super();
    this.openLink = openLink;
  }

  override image(_uri: string, description = ''): ReactNode {
    return <AppText key={this.getKey()}>{description}</AppText>;
  }

  override linkImage(_url: string, uri: string, description?: string): ReactNode {
    return this.image(uri, description);
  }

  // The default's markers have a fixed width, which large text overflows.
  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    _textStyle?: TextStyle,
    firstNumber = 1,
  ): ReactNode {
    return (
      <View key={this.getKey()} style={listStyles.list}>
        {items.map((item, index) => (
          <View key={index} style={listStyles.item}>
            <AppText color="textSecondary" style={listStyles.marker}>
              {isOrdered ? `${firstNumber + index}.` : '•'}
            </AppText>
            <View style={listStyles.content}>{item}</View>
          </View>
        ))}
      </View>
    );
  }

  // The default gives each column 43% of the window's width, whatever the width of the text.
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return <Table key={this.getKey()} rows={[header, ...rows]} />;
  }

  override link(children: string | ReactNode[], url: string, style?: TextStyle): ReactNode {
    return (
      <Text key={this.getKey()} role="link" onPress={() => this.openLink(url)} style={style}>
        {children}
      </Text>
    );
  }
}

/** Renders untrusted Markdown, such as a model's reply, without any network request. */
export function MarkdownText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const renderer = useMemo(() => new OfflineRenderer(openLink), [openLink]);
  const blocks = useMarkdown(text, { renderer, styles });
  return <View style={{ gap: SPACING.xs }}>{Children.toArray(blocks)}</View>;
}

const listStyles = StyleSheet.create({
  list: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  item: { flexDirection: 'row', gap: SPACING.sm },
  marker: { fontVariant: ['tabular-nums'] },
  content: { flex: 1 },
});

const useStyles = createStyles((colors) => {
  // Each weight of Inter is a font family of its own.
  const body = { ...TYPOGRAPHY.body, color: colors.text, fontWeight: 'normal' } as const;
  const strong = { ...body, ...TYPOGRAPHY.bodyStrong };
  const subheading = { ...strong, marginVertical: SPACING.xs };
  const heading = { ...subheading, ...TYPOGRAPHY.heading, borderBottomWidth: 0, paddingBottom: 0 };
  const code = { ...body, ...TYPOGRAPHY.caption, fontStyle: 'normal' } as const;
  return {
    text: body,
    em: body,
    strikethrough: body,
    li: body,
    strong,
    link: { ...body, color: colors.accent, fontStyle: 'normal', textDecorationLine: 'underline' },
    paragraph: { paddingVertical: SPACING.xs },
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    blockquote: { borderLeftColor: colors.border, opacity: 1 },
    codespan: { ...code, backgroundColor: colors.accentTint },
    code: { borderRadius: RADIUS.small, backgroundColor: colors.accentTint },
    codeText: code,
    hr: { borderBottomColor: colors.border },
  };
});
