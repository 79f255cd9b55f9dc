import { removeDuplicates } from '../collections';
import { ImportError } from '../import-file';
import { getOsmId, matchesTags } from './element';
import { readOverpassFile, type OsmElement } from './overpass-file';

export const DATASET_NAMES = ['places', 'stops', 'areas'] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];
export type Datasets = Record<DatasetName, OsmElement[]>;

function listMatchingDatasets({ tags }: OsmElement): DatasetName[] {
  const isPier = tags.amenity === 'ferry_terminal';
  const isAmenity = !isPier && 'amenity' in tags;
  const matches = {
    places:
      isAmenity || matchesTags(tags, { shop: '*', tourism: '*', historic: '*', leisure: '*', natural: ['beach'] }),
    stops: isPier || matchesTags(tags, { railway: '*', public_transport: '*' }),
    areas: matchesTags(tags, { boundary: ['administrative'], place: '*' }),
  };
  return DATASET_NAMES.filter((name) => matches[name]);
}

/**
 * Only an element that fits a single data set shows that a file holds that data set. Otherwise a historic station in
 * a file of stops would replace all the places of the city.
 */
function splitIntoDatasets(elements: OsmElement[]): { name: DatasetName; element: OsmElement }[] {
  const entries = elements.map((element) => ({ element, names: listMatchingDatasets(element) }));
  const presentNames = new Set(entries.flatMap(({ names }) => (names.length === 1 ? names : [])));
  return entries.flatMap(({ element, names }) =>
    names.filter((name) => presentNames.size === 0 || presentNames.has(name)).map((name) => ({ name, element })),
  );
}

/** Of two copies of one element, the one with more tags comes first. */
function compareElements(first: OsmElement, second: OsmElement): number {
  return (
    first.id - second.id ||
    first.type.localeCompare(second.type) ||
    Object.keys(second.tags).length - Object.keys(first.tags).length
  );
}

/** Sorts the elements of all files into data sets by their tags, whatever the names and the order of the files. */
export async function readDatasets(filePaths: string[]): Promise<Datasets> {
  const datasets: Datasets = { places: [], stops: [], areas: [] };
  for (const filePath of filePaths) {
    const entries = splitIntoDatasets(await readOverpassFile(filePath));
    if (entries.length === 0) {
      throw new ImportError(filePath, 'The file has no elements that are places, stops or areas');
    }
    entries.forEach(({ name, element }) => datasets[name].push(element));
  }
  for (const name of DATASET_NAMES) {
    datasets[name] = removeDuplicates(datasets[name].sort(compareElements), getOsmId);
  }
  return datasets;
}
