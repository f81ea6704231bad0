import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, Text, type TextStyle, useWindowDimensions, View } from 'react-native';

import { groupUnbreakable } from '@/lib/japanese/lineBreaks';
import { parseRuby, type RubyPart, withoutRuby } from '@/lib/japanese/ruby';
import { usePalette } from '@/theme/paperTheme';
import { FACES } from '@/theme/typography';

const READING_SIZE = 10;
const READING_LINE = 14;
const BASE_SIZE = 19;
/** With the furigana above it, a line is as tall as a thumb needs. */
const BASE_LINE = 30;

export interface RubyLook {
  base: TextStyle;
  reading: TextStyle;
  fontScale: number;
}

/** Worked out once for a sentence, as its many cells are too numerous for hooks of their own. */
export function useRubyLook(isBold = false): RubyLook {
  const { text, secondary } = usePalette();
  return {
    base: { color: text, fontFamily: FACES[isBold ? 'bold' : 'regular'].japanese },
    reading: { color: secondary },
    fontScale: useWindowDimensions().fontScale,
  };
}

/** A context, so that the switch re-renders the readings and nothing else. */
export const FuriganaShown = createContext(true);

function Reading({ kana, style }: { kana: string; style: TextStyle }): ReactElement {
  return (
    <Text aria-hidden style={[styles.reading, style, !useContext(FuriganaShown) && styles.unseen]}>
      {kana}
    </Text>
  );
}

/**
 * One run of text under its furigana. The room for a reading, in both directions, is kept whether or not it shows,
 * so that turning furigana on moves nothing.
 */
export function RubyCell({ part: { text, reading }, look }: { part: RubyPart; look: RubyLook }): ReactElement {
  if (!reading) return <Text style={[styles.base, look.base]}>{text}</Text>;
  return (
    <View style={styles.cell}>
      <Reading kana={reading} style={look.reading} />
      <Text style={[styles.base, look.base]}>{text}</Text>
    </View>
  );
}

export function RubyGroup({ look, children }: { look: RubyLook; children: ReactElement[] }): ReactElement {
  return <View style={[styles.group, { minHeight: (READING_LINE + BASE_LINE) * look.fontScale }]}>{children}</View>;
}

/** Unannotated text may break after any Japanese character, and between Latin words. */
const breakable = (part: RubyPart): RubyPart[] =>
  part.reading ? [part] : (part.text.match(/[!-~]+|＿+|[^]/gu) ?? []).map((text) => ({ text, reading: null }));

/** A wrapping line of Japanese with its furigana. */
export function Ruby({ markup }: { markup: string }): ReactElement {
  const look = useRubyLook();
  const parts = parseRuby(markup);
  if (parts.every(({ reading }) => !reading)) return <Text style={[styles.base, look.base]}>{markup}</Text>;
  return (
    <View accessible role="group" aria-label={withoutRuby(markup)} style={rubyLine}>
      {groupUnbreakable(parts.flatMap(breakable), ({ text }) => text).map((group, nth) => (
        <RubyGroup key={nth} look={look}>
          {group.map((part, position) => (
            <RubyCell key={position} part={part} look={look} />
          ))}
        </RubyGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  group: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  cell: { alignItems: 'center' },
  base: { fontSize: BASE_SIZE, lineHeight: BASE_LINE, includeFontPadding: false },
  reading: {
    fontSize: READING_SIZE,
    lineHeight: READING_LINE,
    fontFamily: FACES.regular.japanese,
    includeFontPadding: false,
    letterSpacing: -0.6,
    marginBottom: -3,
    userSelect: 'none',
  },
  unseen: { opacity: 0 },
});

export const rubyLine = styles.line;
