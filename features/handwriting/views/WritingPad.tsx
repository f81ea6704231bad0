import { type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/shared/components/Button';
import { layout } from '@/shared/components/layout';
import { useSurface } from '@/shared/components/Panel';
import { useLoaded } from '@/shared/hooks/useLoaded';
import { useServices } from '@/shared/learner/hooks';
import { radius, space } from '@/theme/measures';

import { Demonstration } from '../components/Demonstration';
import { InkSurface } from '../components/InkSurface';
import { MarkedInk } from '../components/MarkedInk';
import { PadGrid } from '../components/PadGrid';
import { PadPrompt } from '../components/PadPrompt';
import { PadTool } from '../components/PadTool';
import { Verdict } from '../components/Verdict';
import { useDrawing } from '../hooks/useDrawing';
import { clamp } from '../lib/geometry';
import { LARGEST_TYPE } from '../lib/pad/measures';
import { loadPadSubject, type PadSubject } from '../lib/pad/subject';
import type { StrokeError } from '../types';

const LARGEST_PAD = 560;
/** What the prompt, two lines of verdict and the controls need. */
const ROOM_FOR_THE_REST = 250;

interface Props {
  isBlank: boolean;
  /** Takes the place of Check once the drawing has been checked. */
  afterCheck: (outcome: { hasPassed: boolean; tryAgain: () => void }) => ReactNode;
  /** Takes its place when the learner has asked to see the answer. */
  afterDemonstration?: ReactNode;
}

function Desk({
  subject,
  room,
  isBlank,
  afterCheck,
  afterDemonstration,
}: Props & { subject: PadSubject; room: LayoutRectangle }): ReactElement {
  const { kanji, reference } = subject;
  const { strokes, result, ...drawing } = useDrawing(subject, isBlank);
  const [isDemonstrating, setDemonstrating] = useState(false);
  const [chosenError, setChosenError] = useState<StrokeError>();
  const focus = result?.errors.find((error) => error === chosenError) ?? result?.errors[0];
  const onOwnInk = (action: () => void) => (): void => {
    setDemonstrating(false);
    action();
  };

  const typeScale = clamp(useWindowDimensions().fontScale, 1, LARGEST_TYPE);
  const sideIfBeside = Math.min(room.height, room.width * 0.55);
  const sideIfAbove = Math.min(room.width, room.height - ROOM_FOR_THE_REST * typeScale);
  const isBeside = sideIfBeside > sideIfAbove;
  const side = Math.min(LARGEST_PAD, Math.max(sideIfBeside, sideIfAbove));
  const prompt = <PadPrompt kanji={kanji} isBlank={isBlank} />;
  const isEmpty = strokes.length === 0;

  function mainAction(): ReactNode {
    if (result && !result.refusal) return afterCheck({ hasPassed: result.pass, tryAgain: onOwnInk(drawing.clear) });
    if (isDemonstrating && afterDemonstration) return afterDemonstration;
    return <Button label="Check" disabled={isEmpty} onPress={onOwnInk(drawing.check)} />;
  }

  return (
    <View style={isBeside ? [styles.beside, { height: side }] : styles.above}>
      {!isBeside && prompt}
      <View
        accessible
        role="img"
        aria-label={`Writing pad. Strokes drawn: ${strokes.length}`}
        style={[useSurface(), styles.pad, { width: side, height: side }]}
      >
        <PadGrid ghost={isBlank || (result && !isDemonstrating) ? null : reference} />
        {isDemonstrating ? (
          <Demonstration reference={reference} />
        ) : (
          <MarkedInk strokes={strokes} result={result} focus={focus} />
        )}
        <InkSurface side={side - 2} onTouch={() => setDemonstrating(false)} onStroke={drawing.add} />
      </View>
      <View style={[layout.fill, layout.tight]}>
        {isBeside && prompt}
        <Verdict
          result={result}
          hint={isBlank ? 'Write the kanji from memory, then Check.' : 'Trace each stroke in order, then Check.'}
          focus={focus}
          onFocus={(error) => onOwnInk(() => setChosenError(error))()}
        />
        <View style={styles.tools}>
          <PadTool label="Undo stroke" icon="corner-up-left" disabled={isEmpty} onPress={onOwnInk(drawing.undo)} />
          <PadTool label="Clear" icon="trash-2" disabled={isEmpty} onPress={onOwnInk(drawing.clear)} />
          <PadTool
            label={isDemonstrating ? 'Hide order' : 'Stroke order'}
            icon={isDemonstrating ? 'eye-off' : 'play'}
            onPress={() => setDemonstrating(!isDemonstrating)}
          />
        </View>
        {mainAction()}
      </View>
    </View>
  );
}

/** The pad with its prompt, verdict and controls, filling the room that it is given. It never scrolls. */
export function WritingPad({ char, ...props }: Props & { char: string }): ReactElement {
  const services = useServices();
  const subject = useLoaded(char, () => loadPadSubject(services, char));
  const [room, setRoom] = useState<LayoutRectangle>();
  return (
    // A hidden screen measures nothing, and the ink must outlast that.
    <View
      style={styles.room}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout)}
    >
      {subject && room && <Desk key={char} subject={subject} room={room} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.lg, overflow: 'hidden' },
  above: { flex: 1, width: '100%', maxWidth: LARGEST_PAD, maxHeight: LARGEST_PAD + 400, gap: space.sm },
  beside: { flexDirection: 'row', width: '100%', maxWidth: LARGEST_PAD + 440, gap: space.xl },
  pad: { alignSelf: 'center', borderRadius: radius.stage, overflow: 'hidden' },
  tools: { flexDirection: 'row' },
});
