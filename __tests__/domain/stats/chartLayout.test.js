import { ChartUnit } from '../../../constants/stats';
import { calculateChartLayout } from '../../../domain/stats/chartLayout';
import { listDateKeys } from '../../../test/summaryBuilders';

function calculateDailyLayout(counts) {
  const bars = listDateKeys('2027-01-11', counts.length)
    .reverse()
    .map((dateKey, index) => ({ startKey: dateKey, endKey: dateKey, count: counts[index] }));
  return calculateChartLayout({ unit: ChartUnit.DAY, bars });
}

function listLabels(layout, field) {
  return layout.bars.map((bar) => bar[field]).filter((label) => label !== null);
}

test('7 daily bars are labeled with weekday initials', () => {
  const layout = calculateDailyLayout(Array(7).fill(1));

  expect(listLabels(layout, 'axisLabel').join('')).toBe('TWTFSSM');
});

test('7 bars show every value above 0', () => {
  const layout = calculateDailyLayout([0, 2, 0, 0, 10, 0, 1]);

  expect(listLabels(layout, 'valueLabel')).toEqual(['2', '10', '1']);
});

test('30 bars have four evenly spaced labels that end at the last bar', () => {
  const layout = calculateDailyLayout(Array(30).fill(1));

  expect(listLabels(layout, 'axisLabel')).toEqual(['18 Dec', '26 Dec', '3 Jan', '11 Jan']);
});

test.each([
  [0, ['1', '2']],
  [7, ['4', '8']],
  [23, ['15', '30']],
  [2610, ['1,500', '3,000']],
])('30 bars up to %i have the grid lines %j', (maxCount, expectedLabels) => {
  const { gridLines } = calculateDailyLayout(Array(30).fill(maxCount));

  expect(gridLines.map((gridLine) => gridLine.label)).toEqual(expectedLabels);
});
