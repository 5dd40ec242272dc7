import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { colors } from 'config/theme';

/** A cep among spruces. */
export function ForestIllustration() {
  return (
    <Svg width={200} height={130} viewBox="0 0 200 130" aria-hidden>
      <Circle cx={100} cy={64} r={62} fill={colors.accentSurface} />
      <Path d="M40 26 56 56h-8l15 28h-9l15 28H11l15-28h-9l15-28h-8Z" fill="#9DB88A" />
      <Path d="m164 44 13 24h-6l12 22h-7l12 23h-48l12-23h-7l12-22h-6Z" fill="#7FA168" />
      <Ellipse cx={100} cy={118} rx={96} ry={11} fill="#C5D6B3" />
      <Path d="M88 70c-1 14-9 24-8 37 1 9 9 12 20 12s19-3 20-12c1-13-7-23-8-37Z" fill="#F1E3C4" />
      <Path d="M106 72c2 16 10 36 0 46.5 8-1 13-4 14-11.5 1-13-7-23-8-37Z" fill="#DFCBA2" />
      <Ellipse cx={100} cy={70} rx={37} ry={7} fill="#D9C07F" />
      <Path d="M60 64c2-21 20-33 40-33s38 12 40 33c0 5-4 7-10 7H70c-6 0-10-2-10-7Z" fill={colors.find} />
      <Path d="M73 55c4-9 12-14 22-16" stroke="#B8784A" strokeWidth={4} strokeLinecap="round" fill="none" />
      <Path
        d="m70 120-6-13m9 13 1-17m54 17 5-14m-1 15 9-9"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
