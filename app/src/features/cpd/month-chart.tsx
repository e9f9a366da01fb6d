import type { CpdMonth } from '@treejobs/domain/cpd/contract';
import { formatHours } from '@treejobs/domain/cpd/hours';
import { formatDay } from '@treejobs/domain/dates/calendar-day';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { type Colour, radius, space, useColours } from '@/ui/theme';

const MONTHS_SHOWN = 12;
const TALLEST_BAR = 120;
/** So that ten minutes still shows beside a week's course. */
const SHORTEST_BAR = 3;
const SERIES = { training: 'brand', talks: 'warn' } as const;

/** "Jul 2027". */
const nameOf = ({ month }: CpdMonth) => formatDay(`${month}-01`).slice(2);

/** A bar is too narrow for more than two digits and a point. */
const roughly = (hours: number) => (hours === 0 ? '' : String(Number(hours.toFixed(hours < 10 ? 1 : 0))));

function Bar({ month, mostHours }: { month: CpdMonth; mostHours: number }) {
  const colours = useColours();
  const { hours, toolboxTalkHours } = month;
  const talks = toolboxTalkHours > 0 ? `, with ${formatHours(toolboxTalkHours)} of toolbox talks` : '';
  const part = (partHours: number, colour: Colour) =>
    partHours > 0 && (
      <View
        style={[
          styles.part,
          {
            backgroundColor: colours[colour],
            height: Math.max(SHORTEST_BAR, (partHours / mostHours) * TALLEST_BAR),
          },
        ]}
      />
    );
  return (
    <Column
      grow
      accessible
      role="img"
      aria-label={`${nameOf(month)}: ${formatHours(hours)}${talks}`}
      gap="xs"
    >
      <View style={[styles.plot, { borderColor: colours.line }]}>
        <Text variant="tab" numberOfLines={1} maxFontSizeMultiplier={1}>
          {roughly(hours)}
        </Text>
        {part(toolboxTalkHours, SERIES.talks)}
        {part(hours - toolboxTalkHours, SERIES.training)}
      </View>
      <Text variant="tab" colour="inkSoft" style={styles.centred}>
        {nameOf(month).charAt(0)}
      </Text>
    </Column>
  );
}

function Key({ colour, label }: { colour: Colour; label: string }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: useColours()[colour] }]} />
      <Text variant="detail">{label}</Text>
    </Row>
  );
}

/** A year at a time. Each bar is read out with its exact hours. */
export function MonthChart({ months }: { months: CpdMonth[] }) {
  const [end, setEnd] = useState(months.length);
  const shown = months.slice(end - MONTHS_SHOWN, end);
  const mostHours = Math.max(1, ...shown.map(({ hours }) => hours));
  const span = shown.filter((_, index) => index % (MONTHS_SHOWN - 1) === 0).map(nameOf);
  return (
    <Card>
      <Row gap="xs">
        <Column grow>
          <Text variant="strong" level={2}>
            Hours by month
          </Text>
          <Text variant="detail" aria-live="polite">
            {span.join(' – ')}
          </Text>
        </Column>
        <IconButton
          label="Earlier year"
          icon="back"
          disabled={end <= MONTHS_SHOWN}
          onPress={() => setEnd(end - MONTHS_SHOWN)}
        />
        <IconButton
          label="Later year"
          icon="forward"
          disabled={end >= months.length}
          onPress={() => setEnd(end + MONTHS_SHOWN)}
        />
      </Row>
      <Row style={{ gap: 0 }}>
        {shown.map((month) => (
          <Bar key={month.month} month={month} mostHours={mostHours} />
        ))}
      </Row>
      <Row wrap gap="lg">
        <Key colour={SERIES.training} label="Training" />
        <Key colour={SERIES.talks} label="Toolbox talks, on top" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: TALLEST_BAR + space.xl,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
  },
  part: { width: '64%', borderRadius: radius.sm / 2 },
  swatch: { width: space.md, height: space.md, borderRadius: radius.sm / 2 },
  centred: { textAlign: 'center' },
});
