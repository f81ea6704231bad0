import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { groupUnbreakable } from '@/lib/japanese/lineBreaks';
import { parseRuby } from '@/lib/japanese/ruby';
import { RubyCell, RubyGroup, rubyLine, useRubyLook } from '@/shared/components/Ruby';
import type { Token } from '@/shared/content/types';
import { withAlpha } from '@/theme/palette';
import { usePalette } from '@/theme/paperTheme';

const IS_WORD = /\p{L}/u;

interface Props {
  tokens: Token[];
  isHeadline: boolean;
  onTapWord: (token: Token) => void;
}

/** A sentence whose words can each be tapped. Those with a card are underlined. */
export const SentenceLine = memo(function SentenceLine({ tokens, isHeadline, onTapWord }: Props): ReactElement {
  const look = useRubyLook(isHeadline);
  const { vermilion } = usePalette();
  const underline = [styles.underline, { backgroundColor: vermilion }];
  const held = [styles.word, { backgroundColor: withAlpha(vermilion, 0.15) }];

  const word = (token: Token): ReactElement => {
    const cells = parseRuby(token.ruby).map((part, nth) => <RubyCell key={nth} part={part} look={look} />);
    if (!IS_WORD.test(token.surface))
      return <RubyCell key={token.start} part={{ text: token.surface, reading: null }} look={look} />;
    return (
      <Pressable
        key={token.start}
        role="link"
        aria-label={token.surface}
        onPress={() => onTapWord(token)}
        style={({ pressed }) => (pressed ? held : styles.word)}
      >
        {cells}
        {token.cardId && <View style={underline} />}
      </Pressable>
    );
  };

  return (
    <View style={rubyLine}>
      {groupUnbreakable(tokens, ({ surface }) => surface).map((group) => (
        <RubyGroup key={group[0].start} look={look}>
          {group.map(word)}
        </RubyGroup>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  word: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
  },
  underline: { position: 'absolute', left: 1, right: 1, bottom: 1, height: 1.5 },
});
