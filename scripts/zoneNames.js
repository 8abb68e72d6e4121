// Writes locales/<tag>/zones.json from Unicode's CLDR: node scripts/zoneNames.js <node_modules>
// That folder must hold cldr-bcp47, cldr-dates-full and cldr-localenames-full.
import fs from 'node:fs';
import path from 'node:path';
import {LANGUAGES} from '@exhibition/rules/languages';
import {isZone} from '@exhibition/rules/time';
import {readJson} from './lib/files.js';
import {ROOT} from './lib/run.js';

const CLDR_TAGS = {'pt-BR': 'pt'};

const cldr = (...parts) => readJson(path.resolve(process.argv[2], ...parts));

const places = Object.entries(
  cldr('cldr-bcp47/bcp47/timezone.json').keyword.u.tz,
)
  .filter(([, {_alias}]) => /^(?!Etc\/)\w+\//.test(_alias ?? ''))
  .map(([id, {_alias, _iana, _region}]) => {
    const names = _alias.split(' ');
    return {
      names,
      current: _iana ?? names[0],
      region: _region ?? id.slice(0, 2).toUpperCase(),
    };
  });

for (const language of LANGUAGES) {
  const tag = CLDR_TAGS[language] ?? language;
  const cities = cldr('cldr-dates-full/main', tag, 'timeZoneNames.json').main[
    tag
  ].dates.timeZoneNames.zone;
  const countries = cldr('cldr-localenames-full/main', tag, 'territories.json')
    .main[tag].localeDisplayNames.territories;

  const zones = places.flatMap(({names: [first], current, region}) => {
    const city =
      first.split('/').reduce((group, part) => group?.[part], cities)
        ?.exemplarCity ?? current.split('/').pop().replaceAll('_', ' ');
    const country = countries[region];
    // Browsers still report a zone's first name. Having no country, it is not offered as a choice.
    return [
      ...(first === current ? [] : [[first, [city]]]),
      [current, [city, country]],
    ];
  });
  const known = zones
    .filter(([zone]) => isZone(zone))
    .sort(([one], [other]) => (one < other ? -1 : 1));
  fs.writeFileSync(
    path.join(ROOT, 'locales', language, 'zones.json'),
    JSON.stringify(Object.fromEntries(known)),
  );
}
