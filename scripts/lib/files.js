import fs from 'node:fs';
import path from 'node:path';

const NOT_SOURCE = /^(\..*|node_modules|dist|ios|android)$/;

/** `folder` and every source file and folder below it. */
export function sourcesIn(folder) {
  const below = fs
    .readdirSync(folder, {withFileTypes: true})
    .filter(({name}) => !NOT_SOURCE.test(name))
    .flatMap(entry => {
      const place = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(place) : place;
    });
  return [folder, ...below];
}

export const isTest = file => /\.test\.jsx?$/.test(file);

export const readJson = file => JSON.parse(fs.readFileSync(file, 'utf8'));
