import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../tokens';
import { ContentColumn } from './content-column';
import { ScreenFrame, type ScreenOptions } from './screen-frame';
import { useScrollBehavior } from './use-scroll-behavior';

/** Keeps the counter or the error below the caret clear of the keyboard. */
const KEYBOARD_CLEARANCE = 96;

type ScreenProps = ScreenOptions & {
  /** Full-width content above `children`. */
  hero?: ReactNode;
  children: ReactNode;
};

/** A scrolling screen. It owns the safe areas, the status bar and keyboard avoidance. */
export function Screen({ hero, children, ...options }: ScreenProps): ReactNode {
  const { isScrolled, scrollProps } = useScrollBehavior();

  return (
    <ScreenFrame {...options} isScrolled={isScrolled}>
      <KeyboardAwareScrollView
        disableScrollOnKeyboardHide
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.scrollContent}
        {...scrollProps}
      >
        {hero}
        <ContentColumn style={[styles.content, !options.topBar && styles.contentWithoutTopBar]}>
          {children}
        </ContentColumn>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingBottom: SPACING.xl },
  contentWithoutTopBar: { paddingTop: SPACING.lg },
});
