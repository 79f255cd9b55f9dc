import type { Pool } from 'pg';

import { refreshTransit, type StopRecord } from '../../features/geography/stops.queries';
import { ImportError, readCsvFile } from '../import-file';
import { isLargeLoss, runImport, type ImportOptions } from '../import-run';
import { Skipped, type ImportSummary } from '../import-summary';
import { saveStops } from '../save-stops';
import { BUS_STOP_COLUMNS, convertBusStop, isStationPart } from './bus-stop-rows';

const STATION_PART = new Skipped('entrance or other part of a station');

async function readBusStops(filePath: string): Promise<(StopRecord | Skipped)[]> {
  const rows = await readCsvFile(filePath, BUS_STOP_COLUMNS);
  const results = rows.map(({ values }) => (isStationPart(values) ? STATION_PART : convertBusStop(values)));
  const problems = results.flatMap((result, index) =>
    result instanceof Skipped && result !== STATION_PART ? [`row ${rows[index]?.rowNumber}: ${result.cause}`] : [],
  );
  if (problems.length === rows.length || isLargeLoss(problems.length, rows.length)) {
    throw new ImportError(filePath, `${problems.length} of ${rows.length} rows are malformed, first ${problems[0]}`);
  }
  return results;
}

export async function importBusStops(pool: Pool, filePath: string, options: ImportOptions): Promise<ImportSummary[]> {
  const results = await readBusStops(filePath);

  return runImport(pool, async (client) => {
    options.reportProgress(0.2, 'Saving stops');
    const summary = await saveStops(client, 'iett', results, options);
    options.reportProgress(0.4, 'Finding nearest stops');
    await refreshTransit(client);
    return [summary];
  });
}
