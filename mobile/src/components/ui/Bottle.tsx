import type { ReactNode } from 'react';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { BOTTLE_LABEL_COLORS, type BottleDesign } from '../../constants/bottles';
import { COLORS, FONTS } from '../../constants/theme';

interface BottleProps {
  design: BottleDesign;
  /** Its first character is printed on the label. */
  name: string;
  height: number;
}

export function Bottle({ design, name, height }: BottleProps): ReactNode {
  const { bodyPath, capPath, glassColor, capColor, inset } = design;
  const [initial = ''] = name.toUpperCase();
  return (
    <Svg width={height * 0.4} height={height} viewBox="0 0 40 100" aria-hidden>
      <Path d={bodyPath} fill={glassColor} />
      <Path d={capPath} fill={capColor} />
      <Rect x={inset + 3.5} y={54} width={2.2} height={41} rx={1} fill={COLORS.card} opacity={0.22} />
      <Rect x={inset} y={62} width={40 - 2 * inset} height={26} fill={BOTTLE_LABEL_COLORS.paper} />
      <Rect x={14} y={82} width={12} height={1.2} fill={glassColor} opacity={0.55} />
      <Text
        x={20}
        y={78}
        fontFamily={FONTS.title}
        fontSize={13}
        textAnchor="middle"
        fill={BOTTLE_LABEL_COLORS.ink}
      >
        {initial}
      </Text>
    </Svg>
  );
}
