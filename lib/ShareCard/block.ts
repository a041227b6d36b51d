import type {SkPoint} from '@shopify/react-native-skia';
import {sumNumbers} from '../Domain/numbers';

export type Alignment = 'left' | 'center';

/** A part of the card that is measured before its position is known. */
export interface Block {
  width: number;
  height: number;
  draw(topLeft: SkPoint): void;
}

interface StackOptions {
  gap?: number;
  alignment?: Alignment;
  /** Defaults to the width of the widest block. */
  width?: number;
}

/** Arranges `blocks` from top to bottom. */
export const stackBlocks = (
  blocks: Block[],
  {
    gap = 0,
    alignment = 'left',
    width = Math.max(...blocks.map(block => block.width)),
  }: StackOptions = {},
): Block => ({
  width,
  height:
    sumNumbers(blocks.map(block => block.height)) + gap * (blocks.length - 1),
  draw(topLeft) {
    let y = topLeft.y;
    for (const block of blocks) {
      const indent = alignment === 'center' ? (width - block.width) / 2 : 0;
      block.draw({x: topLeft.x + indent, y});
      y += block.height + gap;
    }
  },
});
