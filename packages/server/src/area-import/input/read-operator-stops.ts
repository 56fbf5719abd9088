// Reads an operator's stops.csv, as GTFS defines it and as spreadsheets save it.
import { parse, type Info } from 'csv-parse/sync';
import type { VirtualStop } from '../../routing/routing.dto.js';
import { getErrorMessage, InputError } from './input-error.js';
import { readTextFile } from './read-text-file.js';

const COLUMNS = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'] as const;
const DELIMITERS = [',', ';', '\t'];

interface Row {
  lineNumber: number;
  cells: string[];
}

interface Table {
  columnNames: string[];
  rows: Row[];
}

function parseRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    on_record: (record: string[], { lines }: Info) => {
      const cells = record.map(cell =>
        cell.normalize().replace(/\s+/g, ' ').trim()
      );
      if (cells.some(Boolean)) rows.push({ lineNumber: lines, cells });
      return null;
    },
  });
  return rows;
}

/** The header row tells the delimiter. Rows above it are titles. */
function parseTable(filePath: string, text: string): Table {
  let problem = `no header row has the columns ${COLUMNS.join(', ')}.`;
  for (const delimiter of DELIMITERS) {
    try {
      const rows = parseRows(text, delimiter);
      for (const [index, { cells }] of rows.entries()) {
        const columnNames = cells.map(cell => cell.toLowerCase());
        if (COLUMNS.every(column => columnNames.includes(column))) {
          return { columnNames, rows: rows.slice(index + 1) };
        }
      }
    } catch (error) {
      problem = getErrorMessage(error);
    }
  }
  throw new InputError(filePath, problem);
}

function parseDegrees(
  column: string,
  text: string,
  maxDegrees: number
): number {
  const degrees = Number(text.replace(',', '.'));
  if (text === '' || !(Math.abs(degrees) <= maxDegrees)) {
    throw new Error(
      `${column} is "${text}", expected decimal degrees from -${maxDegrees} to ${maxDegrees}, such as 48.8372 or 48,8372`
    );
  }
  return degrees;
}

function parseStop(columnNames: string[], cells: string[]): VirtualStop {
  if (cells.slice(columnNames.length).some(Boolean)) {
    throw new Error(
      `the row has ${cells.length} values for ${columnNames.length} columns; quote values that contain the delimiter`
    );
  }
  const [id, name, lat = '', lng = ''] = COLUMNS.map(
    column => cells[columnNames.indexOf(column)]
  );
  if (!id || !name) throw new Error(`${id ? 'stop_name' : 'stop_id'} is empty`);
  return {
    id,
    name,
    lat: parseDegrees('stop_lat', lat, 90),
    lng: parseDegrees('stop_lon', lng, 180),
  };
}

export async function readOperatorStops(
  filePath: string
): Promise<VirtualStop[]> {
  const { columnNames, rows } = parseTable(
    filePath,
    await readTextFile(filePath)
  );
  const stopsById = new Map<string, VirtualStop>();
  for (const { lineNumber, cells } of rows) {
    try {
      const stop = parseStop(columnNames, cells);
      if (stopsById.has(stop.id)) {
        throw new Error(`stop_id "${stop.id}" is used twice`);
      }
      stopsById.set(stop.id, stop);
    } catch (error) {
      throw new InputError(
        filePath,
        `line ${lineNumber}: ${getErrorMessage(error)}.`
      );
    }
  }
  return [...stopsById.values()];
}
