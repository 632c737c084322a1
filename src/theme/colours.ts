import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

const light = {
  page: '#F6F7F5',
  card: '#FFFFFF',
  /** A surface that covers other content, so never see-through. */
  sheet: '#F6F7F5',
  border: '#E6EAE4',
  track: '#EAEEE9',
  text: '#0F1512',
  muted: '#5F6B63',
  fieldEdge: '#7E8981',
  accent: '#2563EB',
  wash: '#EAF1FE',
  fill: '#2563EB',
  fillEnd: '#1D4ED8',
  onFill: '#FFFFFF',
  onFillMuted: '#EAF1FE',
  /** A chip or rule on the accent gradient. */
  onFillWash: 'rgba(11, 15, 23, 0.2)',
  danger: '#C81E1E',
  dangerFill: '#DC2626',
  dangerWash: '#FEF1F1',
  good: '#15803D',
  near: '#A84D08',
  limit: '#C81E1E',
  scrim: 'rgba(11, 15, 23, 0.55)',
  shadow: 'rgba(15, 21, 18, 0.05)',
};

export type Colours = typeof light;
export type ColourRole = keyof Colours;

const dark: Colours = {
  ...light,
  page: '#0B0F17',
  card: '#161C28',
  sheet: '#10151F',
  border: '#252D3D',
  track: '#252D3D',
  text: '#F3F5F8',
  muted: '#9BA6B5',
  fieldEdge: '#6B778A',
  accent: '#60A5FA',
  wash: '#182945',
  danger: '#F87171',
  dangerWash: '#331A20',
  good: '#4ADE80',
  near: '#FBBF24',
  limit: '#F87171',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

/** Training screens are always dark, with glass panels over a gradient. */
export const TRAINING_COLOURS: Colours = {
  ...dark,
  card: 'rgba(255, 255, 255, 0.07)',
  border: 'rgba(255, 255, 255, 0.12)',
  track: 'rgba(255, 255, 255, 0.12)',
};
export const TRAINING_BACKDROP = ['#0E1A36', '#0B0F17', '#06080D'] as const;

/** Fixes the colours of a subtree, whatever the system's setting. */
export const FixedColours = createContext<Colours | null>(null);

export function useColours(): Colours {
  const scheme = useColorScheme();
  return use(FixedColours) ?? (scheme === 'dark' ? dark : light);
}
