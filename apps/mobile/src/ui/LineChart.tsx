import { type ReactNode, useState } from 'react';
import Svg, { Circle, Line, Polyline, Text as SvgText, type TextProps } from 'react-native-svg';
import { Stack } from './layout';
import { Text } from './Text';
import { FONT, radius, space, useColours } from './theme';

export interface ChartPoint {
  /** Its place along the axis, such as a day's number. */
  x: number;
  y: number;
  /** `x` and `y` as they are read. */
  xLabel: string;
  yLabel: string;
}

interface Props {
  title: string;
  /** In order of `x`. */
  points: readonly ChartPoint[];
  /** Dots alone, for several values on each day. */
  scattered?: boolean;
}

const HEIGHT = 132;
const LEAST_WIDTH = 220;
const INSET = { side: 20, top: 22, bottom: 26 };
const LABEL_SIZE = 12;

function labelAt(x: number, y: number): TextProps {
  return { fontFamily: FONT.regular, fontSize: LABEL_SIZE, transform: `translate(${x} ${y})` };
}

/** One series on an axis from zero, with its highest and last values written in. It judges nothing. */
export function LineChart({ title, points, scattered = false }: Props): ReactNode {
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return null;

  const peak = points.reduce((best, point) => (point.y >= best.y ? point : best));
  const floor = HEIGHT - INSET.bottom;
  const share = (x: number): number =>
    last.x === first.x ? 0.5 : (x - first.x) / (last.x - first.x);
  const across = ({ x }: ChartPoint): number => INSET.side + share(x) * (width - 2 * INSET.side);
  const down = ({ y }: ChartPoint): number => floor - (y / (peak.y || 1)) * (floor - INSET.top);

  return (
    <Stack
      gap="xs"
      style={{
        flexGrow: 1,
        flexBasis: LEAST_WIDTH,
        padding: space.m,
        borderRadius: radius.surface,
        backgroundColor: colours.surface,
      }}
    >
      <Text size="small" strong>
        {title}
      </Text>
      <Stack
        role="img"
        aria-label={`${title}: ${points.map(({ xLabel, yLabel }) => `${xLabel} ${yLabel}`).join('; ')}`}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
          <Line x1={0} x2={width} y1={floor} y2={floor} stroke={colours.hairline} />
          {!scattered && (
            <Polyline
              points={points.flatMap((point) => [across(point), down(point)])}
              fill="none"
              stroke={colours.accent}
              strokeWidth={2}
            />
          )}
          {points.map((point, index) => (
            <Circle
              key={index}
              cx={across(point)}
              cy={down(point)}
              r={3.5}
              fill={colours.accent}
              opacity={scattered ? 0.6 : 1}
            />
          ))}
          {[...new Set([peak, scattered ? peak : last])].map((point, index) => (
            <SvgText
              key={index}
              {...labelAt(across(point), down(point) - space.s)}
              textAnchor="middle"
              fill={colours.ink}
            >
              {point.yLabel}
            </SvgText>
          ))}
          {first.x !== last.x && (
            <SvgText {...labelAt(0, HEIGHT - space.xs)} fill={colours.muted}>
              {first.xLabel}
            </SvgText>
          )}
          <SvgText
            {...labelAt(first.x === last.x ? width / 2 : width, HEIGHT - space.xs)}
            textAnchor={first.x === last.x ? 'middle' : 'end'}
            fill={colours.muted}
          >
            {last.xLabel}
          </SvgText>
        </Svg>
      </Stack>
    </Stack>
  );
}
