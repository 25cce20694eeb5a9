import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { countCodePoints } from "@/src/domain/text/countCodePoints";
import type { LiveSpeechStore } from "@/src/services/speaking/liveSpeechStore";

import { PlayerBody } from "./PlayerScreen";

const SCROLL_MARGIN = 8;
/** How far below the top edge the words being spoken stay. */
const READING_MARGIN = 100;

type Section = "line" | "feedback";

type Props = {
  /** Changes with the current line. */
  lineIndex: number;
  previousLines?: ReactNode;
  currentLine: ReactNode;
  feedback: ReactNode;
  /** The section to scroll to when they do not all fit. */
  visibleSection: Section;
  /** With `lineText`, scrolls through the current line as the transcript grows. */
  liveSpeech?: LiveSpeechStore | null;
  lineText?: string;
  /** From 0 to 1. Scrolls through the current line when there is no transcript. */
  spokenFraction?: number;
};

/** A PlayerBody that keeps one section in view, until the learner scrolls elsewhere. */
export function AttemptBody({
  lineIndex,
  previousLines,
  currentLine,
  feedback,
  visibleSection,
  liveSpeech,
  lineText,
  spokenFraction = 0,
}: Props): ReactNode {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef({ line: 0, feedback: 0 });
  const lineHeightRef = useRef(0);
  const hasDraggedRef = useRef(false);

  function scrollToSection(): void {
    if (hasDraggedRef.current) return;
    const y = Math.max(0, offsetsRef.current[visibleSection] - SCROLL_MARGIN);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function handleSectionLayout(section: Section, { nativeEvent }: LayoutChangeEvent): void {
    offsetsRef.current[section] = nativeEvent.layout.y;
    if (section === "line") lineHeightRef.current = nativeEvent.layout.height;
    scrollToSection();
  }

  const resumeScrolling = useEffectEvent(() => {
    hasDraggedRef.current = false;
    scrollToSection();
  });
  useEffect(() => resumeScrolling(), [lineIndex, visibleSection]);

  // The learner cannot scroll while holding the record button, so a long line follows their speech.
  const scrollThroughLine = useEffectEvent((fraction: number) => {
    const spokenHeight = lineHeightRef.current * fraction;
    const y = offsetsRef.current.line + Math.max(-SCROLL_MARGIN, spokenHeight - READING_MARGIN);
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  });

  useEffect(() => {
    if (spokenFraction > 0) scrollThroughLine(spokenFraction);
  }, [spokenFraction]);

  useEffect(() => {
    if (!liveSpeech || !lineText) return;
    let heardCount = 0;
    return liveSpeech.subscribe(() => {
      const newHeardCount = countCodePoints(liveSpeech.getTranscript());
      if (newHeardCount <= heardCount) return;
      heardCount = newHeardCount;
      scrollThroughLine(heardCount / countCodePoints(lineText));
    });
  }, [liveSpeech, lineText]);

  return (
    <PlayerBody
      ref={scrollViewRef}
      onLayout={scrollToSection}
      onScrollBeginDrag={() => {
        hasDraggedRef.current = true;
      }}
    >
      {previousLines}
      <View
        key={`line-${lineIndex}`}
        style={styles.section}
        onLayout={(event) => handleSectionLayout("line", event)}
      >
        {currentLine}
      </View>
      {feedback ? (
        <View
          key={`feedback-${lineIndex}`}
          style={[styles.section, styles.feedback]}
          onLayout={(event) => handleSectionLayout("feedback", event)}
        >
          {feedback}
        </View>
      ) : null}
    </PlayerBody>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  feedback: { flexGrow: 1 },
});
