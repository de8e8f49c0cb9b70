import { type Site, SITES } from '@ivf/domain/injections/sites';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../ui/Icon';
import { useWording } from '../../ui/language';
import { Row, Stack } from '../../ui/layout';
import { Hint } from '../../ui/Text';
import { space, TARGET, useColours } from '../../ui/theme';
import { toggledBy } from '../../ui/toggle';
import { injectingWording } from './wording';

const WIDTH = 220;
const HEIGHT = 260;

/** From the ribs to the thighs. In both views her left is on the left. */
const OUTLINE =
  'M46 0C50 22 54 38 50 58C44 88 20 112 20 160C20 196 30 230 36 260H98C102 232 106 206 108 186H112C114 206 118 232 122 260H184C190 230 200 196 200 160C200 112 176 88 170 58C166 38 170 22 174 0Z';

export const VIEWS: Record<
  'front' | 'back',
  { lines: string; spots: Partial<Record<Site, [number, number]>> }
> = {
  front: {
    lines: 'M110 66v6M44 140C70 152 94 168 108 186M176 140C150 152 126 168 112 186',
    spots: {
      belly_upper_left: [74, 70],
      belly_upper_right: [146, 70],
      belly_lower_left: [82, 120],
      belly_lower_right: [138, 120],
      thigh_left: [60, 210],
      thigh_right: [160, 210],
    },
  },
  back: {
    lines: 'M110 14v60M110 118v68M44 186C66 202 98 200 108 186M176 186C154 202 122 200 112 186',
    spots: { buttock_left: [54, 124], buttock_right: [166, 124] },
  },
};

interface Props {
  view: keyof typeof VIEWS;
  chosen: Site | undefined;
  suggested: Site | undefined;
  /** The latest first. */
  recent: Site[];
  onChoose: (site: Site) => void;
}

export function BodyPicture({ view, chosen, suggested, recent, onChoose }: Props): ReactNode {
  const words = useWording(injectingWording);
  const colours = useColours();
  const { lines, spots } = VIEWS[view];
  return (
    <Stack gap="xs" style={{ width: WIDTH }}>
      <View role="radiogroup" aria-label={words.views[view]} style={{ height: HEIGHT }}>
        <Svg aria-hidden width={WIDTH} height={HEIGHT}>
          <Path d={OUTLINE} fill={colours.sunken} />
          <Path
            d={lines}
            fill="none"
            stroke={colours.border}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
        {SITES.map((site) => {
          const spot = spots[site];
          const isChosen = site === chosen;
          const place = recent.indexOf(site) + 1;
          return (
            spot && (
              <Pressable
                key={site}
                role="radio"
                aria-label={words.sites[site]}
                aria-checked={isChosen}
                {...toggledBy(() => onChoose(site))}
                style={({ pressed }) => ({
                  position: 'absolute',
                  left: spot[0] - TARGET / 2,
                  top: spot[1] - TARGET / 2,
                  width: TARGET,
                  height: TARGET,
                  padding: space.xs,
                  opacity: pressed ? 0.6 : 1,
                })}
              >
                <View
                  style={{
                    flex: 1,
                    alignItems: 'center',
                    justifyContent: 'center',
                    borderRadius: TARGET,
                    borderWidth: site === suggested ? 3 : 1,
                    borderColor: colours[isChosen || site === suggested ? 'accent' : 'border'],
                    backgroundColor: colours[isChosen ? 'accent' : 'surface'],
                  }}
                >
                  {isChosen ? (
                    <Icon name="done" colour="onAccent" />
                  ) : (
                    place > 0 && <Hint aria-hidden>{place}</Hint>
                  )}
                </View>
              </Pressable>
            )
          );
        })}
      </View>
      <Row style={{ justifyContent: 'space-around' }}>
        <Hint>{words.left}</Hint>
        <Hint>{words.right}</Hint>
      </Row>
      <Hint style={{ textAlign: 'center' }}>{words.views[view]}</Hint>
    </Stack>
  );
}
