import { useColorScheme } from 'react-native';
import palette from './palette.json';

export type ColorToken = keyof typeof palette.light;

/** Colour values for props that take no class name. */
export function usePalette(): Record<ColorToken, string> {
  return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
