// The legs of a trip on a vertical line, with right-aligned times.

import CircleX from 'lucide-react-native/icons/circle-x';
import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { createStylesHook, radius, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';
import { TripEndIcon } from './TripEndIcon';

export interface TimelineItem {
  marker: 'walk' | 'stop' | 'destination' | 'cancelled';
  title: string;
  detail?: string;
  time: string;
  /** The line to the next item: dotted for a walk, solid for a ride. */
  leg?: 'walk' | 'ride';
}

type TimelineProps = {
  items: TimelineItem[];
};

export function Timeline({ items }: TimelineProps) {
  const styles = useStyles();
  return (
    <View>
      {items.map(({ marker, title, detail, time, leg }, index) => (
        <View
          key={index}
          accessible
          aria-label={describeTimelineItem({ title, detail, time })}
          style={styles.item}
        >
          <View style={styles.track}>
            <TimelineMarker marker={marker} />
            {leg && <TimelineLeg leg={leg} />}
          </View>
          <View style={[styles.text, leg && styles.textBeforeLeg]}>
            <SplitRow
              align="flex-start"
              value={<AppText variant="bodyStrong">{time}</AppText>}
            >
              <AppText variant={marker === 'walk' ? 'body' : 'bodyStrong'}>
                {title}
              </AppText>
            </SplitRow>
            {detail ? (
              <AppText variant="caption" color="secondaryText">
                {detail}
              </AppText>
            ) : null}
          </View>
        </View>
      ))}
    </View>
  );
}

/** What a screen reader says for one item. */
export function describeTimelineItem({
  title,
  time,
  detail,
}: Pick<TimelineItem, 'title' | 'time' | 'detail'>) {
  return [title, time, detail].filter(Boolean).join(', ');
}

function TimelineMarker({ marker }: Pick<TimelineItem, 'marker'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.marker}>
      {marker === 'walk' && (
        <Footprints size={17} color={colors.secondaryText} />
      )}
      {marker === 'stop' && <View style={styles.stop} />}
      {marker === 'destination' && <TripEndIcon end="destination" />}
      {marker === 'cancelled' && (
        <CircleX size={17} color={colors.secondaryText} />
      )}
    </View>
  );
}

function TimelineLeg({ leg }: Pick<TimelineItem, 'leg'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (leg === 'ride') {
    return <View style={styles.rideLeg} />;
  }
  // iOS cannot draw a dotted border on one side of a view.
  return (
    <View style={styles.walkLeg}>
      <Svg width={2} height={400} style={styles.walkDots}>
        <Line
          x1={1}
          y1={2}
          x2={1}
          y2={400}
          stroke={colors.control}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray="0.1 4.5"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  item: { flexDirection: 'row', gap: spacing.m },
  track: { width: 20, alignItems: 'center' },
  marker: { height: 20, justifyContent: 'center' },
  stop: {
    width: 13,
    height: 13,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.round,
  },
  rideLeg: {
    flex: 1,
    width: 2,
    marginVertical: -2,
    backgroundColor: colors.timeline,
  },
  walkLeg: { flex: 1, width: 2, overflow: 'hidden' },
  walkDots: { position: 'absolute' },
  text: { flex: 1, gap: 1 },
  textBeforeLeg: { paddingBottom: 11 },
}));
