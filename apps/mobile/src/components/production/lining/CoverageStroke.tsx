import {
  buildStretchPath,
  listCoverageStretches,
  type CoverageLine,
  type CoverageStretch,
  type ElementExtent,
} from '@fanoos/screenplay';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const STROKE_WIDTH = 2.5;
const WAVE_AMPLITUDE = 3;
const CROSSBAR_WIDTH = 14;

interface CoverageStrokeProps {
  line: Pick<CoverageLine, 'color' | 'offCameraElementIds'>;
  extents: readonly ElementExtent[];
}

/** A straight stretch is a plain view, because Android rasterizes an SVG at its full height. */
function Stretch({ stretch, color }: { stretch: CoverageStretch; color: string }): ReactElement {
  const height = stretch.bottom - stretch.top;
  if (!stretch.isOffCamera) {
    return <View style={{ width: STROKE_WIDTH, height, backgroundColor: color }} />;
  }
  return (
    <Svg width={CROSSBAR_WIDTH} height={height}>
      <Path
        d={`M${CROSSBAR_WIDTH / 2} 0${buildStretchPath(stretch, WAVE_AMPLITUDE)}`}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}

/** The stroke of a coverage line, down to its crossbar. Its lane centres it. */
export function CoverageStroke({ line, extents }: CoverageStrokeProps): ReactElement {
  return (
    <View style={[styles.stroke, { top: extents[0]?.top }]}>
      {listCoverageStretches(line, extents).map((stretch, index) => (
        <Stretch key={index} stretch={stretch} color={line.color} />
      ))}
      <View style={[styles.crossbar, { backgroundColor: line.color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stroke: { position: 'absolute', alignItems: 'center', pointerEvents: 'none' },
  crossbar: { width: CROSSBAR_WIDTH, height: STROKE_WIDTH, borderRadius: STROKE_WIDTH },
});
