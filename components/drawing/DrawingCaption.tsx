import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CaptionLayout } from '@/lib/geometry/caption';
import { buildCenteredBox, ORIGIN } from '@/lib/geometry/primitives';

import { getBoxStyle } from './DrawingFrame';
import { DrawingText, type DrawingTextProps } from './DrawingText';

interface DrawingCaptionProps extends Pick<DrawingTextProps, 'weight' | 'color'> {
  layout: CaptionLayout;
  renderScale: number;
  title: string;
  /** The subtitle's content. */
  children: ReactNode;
}

/** Represents an icon in the text passed to `fitCaption`: an ideographic space is one em wide. */
export const ICON_PLACEHOLDER = '\u3000';

/** Renders a CaptionLayout at the centre of a DrawingFrame. */
export function DrawingCaption({
  layout,
  renderScale,
  title,
  children,
  ...titleProps
}: DrawingCaptionProps): ReactElement {
  const fontSize = layout.titleSize * renderScale;
  return (
    <View
      style={[
        getBoxStyle(buildCenteredBox(ORIGIN, layout), renderScale),
        styles.caption,
        layout.isInline && [styles.row, { gap: fontSize / 3 }],
      ]}
    >
      <DrawingText
        {...titleProps}
        fontSize={fontSize}
        numberOfLines={layout.titleLineCount}
        canTruncate={layout.isTruncated}
      >
        {title}
      </DrawingText>
      <View style={[styles.row, { gap: fontSize / 8 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
});
