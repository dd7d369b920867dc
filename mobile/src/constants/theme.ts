import type { TeCategory } from '@gabarit/core/schemas/teSection';
import type { TextStyle } from 'react-native';

/** `error` and `warning` are reserved for conflicts, hazards and failures, and always come with an icon and words. */
export type Tone = 'brand' | 'accent' | 'success' | 'warning' | 'error' | 'neutral';

/** `text` on `tint` or on a surface, and `onSolid` on `solid`, have a contrast of at least 4.5:1. */
export interface ToneColors {
  text: string;
  tint: string;
  solid: string;
  onSolid: string;
}

export interface Theme {
  isDark: boolean;
  colors: {
    background: string;
    surface: string;
    border: string;
    text: string;
    mutedText: string;
    onGradient: string;
    gradientButton: string;
    backdrop: string;
  };
  gradient: [string, string];
  tones: Record<Tone, ToneColors>;
  teColors: Record<TeCategory, string>;
  map: Record<
    | 'land'
    | 'road'
    | 'roadCasing'
    | 'water'
    | 'railway'
    | 'label'
    | 'route'
    | 'routeCasing'
    | 'inactiveRoute'
    | 'markerBorder',
    string
  >;
  shadows: { card: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#F9FAFB',
    surface: '#FFFFFF',
    border: '#E5E7EB',
    text: '#111827',
    mutedText: '#636A78',
    onGradient: '#FFFFFF',
    gradientButton: 'rgba(255, 255, 255, 0.2)',
    backdrop: 'rgba(15, 23, 42, 0.45)',
  },
  gradient: ['#2563EB', '#7C3AED'],
  tones: {
    brand: { text: '#1D4ED8', tint: '#E6EDFD', solid: '#2563EB', onSolid: '#FFFFFF' },
    accent: { text: '#6D28D9', tint: '#EFE7FD', solid: '#7C3AED', onSolid: '#FFFFFF' },
    success: { text: '#166534', tint: '#DCFCE7', solid: '#15803D', onSolid: '#FFFFFF' },
    warning: { text: '#92400E', tint: '#FEF3C7', solid: '#F59E0B', onSolid: '#111827' },
    error: { text: '#B91C1C', tint: '#FEE2E2', solid: '#DC2626', onSolid: '#FFFFFF' },
    neutral: { text: '#4B5563', tint: '#EEF0F3', solid: '#334155', onSolid: '#FFFFFF' },
  },
  teColors: { '1TE': '#0891B2', '2TE48': '#15803D', TE72: '#7C3AED', TE94: '#C026D3', TE120: '#78350F' },
  map: {
    land: '#EBEEF2',
    road: '#FFFFFF',
    roadCasing: '#D5DAE1',
    water: '#C5DCF0',
    railway: '#B4BCC8',
    label: '#596273',
    route: '#2563EB',
    routeCasing: '#FFFFFF',
    inactiveRoute: '#9DB0CF',
    markerBorder: '#FFFFFF',
  },
  shadows: { card: '0 2px 10px rgba(15, 23, 42, 0.07)', floating: '0 3px 12px rgba(15, 23, 42, 0.18)' },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_THEME.colors,
    background: '#0F172A',
    surface: '#1E293B',
    border: '#334155',
    text: '#F8FAFC',
    mutedText: '#94A3B8',
    backdrop: 'rgba(2, 6, 23, 0.65)',
  },
  // White text on a lighter gradient would fall below 4.5:1.
  gradient: LIGHT_THEME.gradient,
  tones: {
    brand: { ...LIGHT_THEME.tones.brand, text: '#93C5FD', tint: '#1E3563' },
    accent: { ...LIGHT_THEME.tones.accent, text: '#C4B5FD', tint: '#352C66' },
    success: { ...LIGHT_THEME.tones.success, text: '#4ADE80', tint: '#17402F' },
    warning: { ...LIGHT_THEME.tones.warning, text: '#FBBF24', tint: '#47381B', solid: '#FBBF24' },
    error: { ...LIGHT_THEME.tones.error, text: '#FCA5A5', tint: '#53242C' },
    neutral: { ...LIGHT_THEME.tones.neutral, text: '#CBD5E1', tint: '#334155', solid: '#475569' },
  },
  teColors: { '1TE': '#22D3EE', '2TE48': '#4ADE80', TE72: '#A78BFA', TE94: '#E879F9', TE120: '#C89B72' },
  map: {
    land: '#162032',
    road: '#334155',
    roadCasing: '#162032',
    water: '#17365A',
    railway: '#475569',
    label: '#94A3B8',
    route: '#3B82F6',
    routeCasing: '#0B1220',
    inactiveRoute: '#5B6B85',
    markerBorder: '#FFFFFF',
  },
  // A shadow alone does not separate a control from the dark map, so it has an outline too.
  shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.25)', floating: '0 0 0 1px #475569, 0 3px 12px rgba(0, 0, 0, 0.45)' },
};

/** `alertBackground` is a red against which the ring still shows. */
export const ROAD_SIGN_COLORS = {
  ring: '#DC2626',
  face: '#FFFFFF',
  text: '#111827',
  alertBackground: '#991B1B',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { input: 16, card: 22, sheet: 28, header: 30, pill: 999 } as const;
export const TOUCH_SIZES = { regular: 48, large: 56 } as const;

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '700' },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;
