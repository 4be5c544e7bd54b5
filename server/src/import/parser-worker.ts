// The entry module of a worker process.
import { readCsvFile } from './spreadsheets/csv-file';
import { readXlsxFile } from './spreadsheets/xlsx-file';
import { serveTasks } from './worker-process';
import { parseYamlFile } from './yaml-parser';

const tasks = { parseYamlFile, readCsvFile, readXlsxFile };
export type ParserTasks = typeof tasks;

serveTasks(tasks);
