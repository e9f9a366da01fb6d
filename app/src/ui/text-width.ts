import { type DimensionValue, PixelRatio, Platform } from 'react-native';

const BODY_SIZE = 16;

/** A width that grows with the reader's text size, so that a row wraps before its words are cut short. */
export const textWidth = (points: number) =>
  (Platform.OS === 'web' ? `${points / BODY_SIZE}em` : points * PixelRatio.getFontScale()) as DimensionValue;
