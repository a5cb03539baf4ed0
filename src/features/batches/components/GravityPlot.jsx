import { Fragment } from "react";
import Svg, { Circle, Line, Path, Text } from "react-native-svg";
import { colors, fonts, typeScale } from "@shared/theme/tokens";

// Above this count, dots overlap into a thick line.
const MAX_DOTS = 40;
const LABEL_PROPS = {
  fill: colors.muted,
  fontFamily: fonts.regular,
  fontSize: typeScale.tag[0],
};

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** One path for all dots renders much faster than a Circle for each. */
const buildDotsPath = (points) =>
  points
    .map((point) => `M${formatPoint(point)}m-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0`)
    .join("");

const GravityPlot = ({
  layout: { plot, points, valueTicks, timeTicks },
  selectedPoint,
  width,
  height,
}) => {
  const line = `M${points.map(formatPoint).join("L")}`;
  const pendingPoints = points
    .filter(({ reading }) => reading.queueState)
    .slice(-MAX_DOTS);
  return (
    <Svg width={width} height={height}>
      {valueTicks.map(({ y, label }) => (
        <Fragment key={label}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={y}
            y2={y}
            stroke={colors.line}
          />
          <Text x={plot.left - 10} y={y + 4} textAnchor="end" {...LABEL_PROPS}>
            {label}
          </Text>
        </Fragment>
      ))}
      {timeTicks.map(({ x, label }) => (
        <Text key={x} x={x} y={height - 6} textAnchor="middle" {...LABEL_PROPS}>
          {label}
        </Text>
      ))}
      <Path
        d={`${line}V${plot.bottom}H${points[0].x}Z`}
        fill={colors.amber}
        fillOpacity={0.12}
      />
      <Path
        d={line}
        fill="none"
        stroke={colors.amber}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOTS && (
        <Path d={buildDotsPath(points)} fill={colors.amber} />
      )}
      {pendingPoints.length > 0 && (
        <Path
          d={buildDotsPath(pendingPoints)}
          fill={colors.card}
          stroke={colors.blue}
          strokeWidth={2}
        />
      )}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={0}
            y2={plot.bottom}
            stroke={colors.muted}
          />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={6}
            fill={colors.text}
          />
        </>
      )}
    </Svg>
  );
};

export default GravityPlot;
