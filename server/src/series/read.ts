import {
  bucketFinder,
  createSeriesBuilder,
  gridFor,
  isCountedByValue,
  seriesOf,
  showsSingleReadings,
  type Point,
  type Series,
  type SeriesRequest,
  type Summary,
} from '@sensor-companion/core/series';
import { readNeighbours, readValues } from '../readings/rows';
import type { Track } from '../readings/track';
import { walk } from '../rollups/walk';

export async function readSeries(track: Track, request: SeriesRequest): Promise<Series> {
  const { before, after } = await readNeighbours(track, request);
  const grid = gridFor(request, request.points, request.timeZone, request.minStepMs);
  const bucketAt = bucketFinder(grid);
  const byValue = isCountedByValue(request.kind);
  const needsDetail = (run: Summary) =>
    run.gaps > 0 || run.lastAt >= bucketAt(run.firstAt).to || (byValue && run.min !== run.max);

  const builder = createSeriesBuilder(request, grid, { before, after });
  await walk(track, request, needsDetail, builder.add);
  const series = builder.finish();
  if (!showsSingleReadings(request, series.statistics?.count ?? 0)) {
    return series;
  }
  const points: (Point | null)[] = [before, ...(await readValues(track, request)), after];
  return seriesOf(
    points.filter(point => point !== null),
    request,
  );
}
