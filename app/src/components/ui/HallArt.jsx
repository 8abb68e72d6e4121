import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Polygon} from 'react-native-svg';
import {artColors, colors} from '../../theme';

const {floor, carpet, shade, mid, light, accentShade} = artColors;

/** A point of the hall, seen from above one corner. */
const project = (x, y, z = 0) => [(x - y) * 0.866, (x + y) / 2 - z];

function Face({corners, fill}) {
  return (
    <Polygon
      points={corners.map(corner => project(...corner)).join(' ')}
      fill={fill}
    />
  );
}

// The three faces that a block can show. `paints` are for its top and its two sides.
function Block({at: [x, y, z], size: [width, depth, height], paints}) {
  const [toX, toY, toZ] = [x + width, y + depth, z + height];
  return (
    <>
      <Face
        fill={paints[0]}
        corners={[
          [x, y, toZ],
          [toX, y, toZ],
          [toX, toY, toZ],
          [x, toY, toZ],
        ]}
      />
      <Face
        fill={paints[1]}
        corners={[
          [x, toY, z],
          [toX, toY, z],
          [toX, toY, toZ],
          [x, toY, toZ],
        ]}
      />
      <Face
        fill={paints[2]}
        corners={[
          [toX, y, z],
          [toX, toY, z],
          [toX, toY, toZ],
          [toX, y, toZ],
        ]}
      />
    </>
  );
}

const all = paint => [paint, paint, paint];
const PALE = [colors.surface, light, mid];
const BLUE = [light, mid, shade];
const GOLD = [colors.accent, colors.accent, accentShade];

/** Platform, two walls, a screen, posters, a fascia and a counter, back to front. */
const boothBlocks = (walls, trim) => [
  [
    [0, 0, 0],
    [60, 60, 3],
    [carpet, colors.raised, colors.primaryDark],
  ],
  [[0, 0, 3], [60, 2, 38], walls],
  [[0, 2, 3], [2, 58, 38], walls],
  [[20, 2, 14], [32, 1, 18], all(colors.primary)],
  [[24, 3, 25], [16, 0, 2.5], all(trim[0])],
  [[24, 3, 19], [23, 0, 2], all(shade)],
  [[2, 18, 15], [0.5, 13, 18], all(colors.raised)],
  [[2, 37, 15], [0.5, 13, 18], all(colors.raised)],
  [[2, 2, 36], [58, 3, 7], trim],
  [[26, 42, 3], [24, 9, 11], walls],
  [[25, 41, 14], [26, 11, 1.5], trim],
];

function Booth({x, y, walls, trim}) {
  return (
    <G transform={`translate(${project(x, y).join(' ')})`}>
      {boothBlocks(walls, trim).map(([at, size, paints], index) => (
        <Block key={index} at={at} size={size} paints={paints} />
      ))}
    </G>
  );
}

function Person({x, y, coat}) {
  return (
    <G transform={`translate(${project(x, y).join(' ')})`}>
      <Ellipse rx={6} ry={2.6} fill={colors.primaryDark} opacity={0.6} />
      <Path d="M-2.6 0l-1.4-12a4 4 0 0 1 8 0L2.6 0z" fill={coat} />
      <Circle cy={-20} r={3.2} fill={light} />
    </G>
  );
}

/** A corner of a trade-show hall, for use on navy. */
function HallArt({style}) {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="-185 -52 370 256">
        <Block
          at={[-10, -10, -6]}
          size={[204, 204, 6]}
          paints={[floor, colors.raised, colors.primaryDark]}
        />
        <Booth x={0} y={0} walls={PALE} trim={GOLD} />
        <Booth x={112} y={0} walls={BLUE} trim={PALE} />
        <Booth x={0} y={112} walls={BLUE} trim={PALE} />
        <Person x={66} y={84} coat={colors.surface} />
        <Person x={84} y={72} coat={colors.accent} />
        <Block
          at={[128, 128, 0]}
          size={[44, 44, 3]}
          paints={[carpet, colors.raised, colors.primaryDark]}
        />
        <Block at={[142, 142, 3]} size={[16, 16, 14]} paints={PALE} />
        <Block
          at={[146, 146, 17]}
          size={[8, 8, 8]}
          paints={[colors.accent, accentShade, colors.accent]}
        />
        <Person x={150} y={96} coat={mid} />
        <Person x={170} y={86} coat={colors.surface} />
        <Person x={90} y={168} coat={mid} />
      </Svg>
    </View>
  );
}

export default memo(HallArt);
