import { join } from 'node:path';

/** This file and the bundle in lib/ are equally deep, so one path serves both. */
export const DATA_FOLDER = join(__dirname, '../data');
