import { isSafeLink } from '@ivf/domain/library/links';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { Linking, Platform, Text, type TextStyle } from 'react-native';
import { FONT, useColours } from '../theme';

const LOOKS = {
  strong: { fontFamily: FONT.strong },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
} satisfies Record<string, TextStyle>;

function Link({ href, children }: { href: string; children: ReactNode }): ReactNode {
  const color = useColours().accent;
  if (!isSafeLink(href)) return children;
  // On the web `href` makes a real anchor, which the keyboard and the browser's menu can use.
  const opens =
    Platform.OS === 'web'
      ? { href, hrefAttrs: { target: '_blank', rel: 'noreferrer' } }
      : { onPress: () => void Linking.openURL(href) };
  return (
    <Text role="link" style={{ color, textDecorationLine: 'underline' }} {...opens}>
      {children}
    </Text>
  );
}

function Span({ token }: { token: MarkedToken }): ReactNode {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return <Text style={LOOKS[token.type]}>{inline(token.tokens)}</Text>;
    case 'link':
      return <Link href={token.href}>{inline(token.tokens)}</Link>;
    // Loading a picture would tell its host what she is reading.
    case 'image':
      return <Link href={token.href}>{token.text || token.href}</Link>;
    case 'br':
      return '\n';
    case 'text':
    case 'escape':
    case 'codespan':
      return token.text;
    default:
      return token.raw;
  }
}

/** Spans that take their size from the text around them. HTML stays text. */
export function inline(tokens: readonly Token[] = []): ReactNode {
  return tokens.map((token, index) => <Span key={index} token={token as MarkedToken} />);
}
