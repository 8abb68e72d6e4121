import {LANGUAGE_NAMES} from '@exhibition/rules/languages';

const COLUMNS = ['email', 'name', 'role', 'company', 'locale'];

const PEOPLE = [
  ['ana.lee@example.com', 'Ana Lee', 'visitor', 'Lee Interiors', 'en'],
  ['j.gross@example.com', 'Jürgen Groß', 'exhibitor', 'Groß Leuchten', 'de'],
  ['t.yamada@example.com', '山田 太郎', 'visitor', '', 'ja'],
];

/** A file to fill in, in the organiser's language. The byte-order mark tells Excel that it is UTF-8. */
export function sampleFile(t) {
  const rows = [
    COLUMNS.map(field => t(`events.invitee.${field}`)),
    ...PEOPLE.map(([email, name, role, company, language]) => [
      email,
      name,
      t(`events.role.${role}`),
      company,
      LANGUAGE_NAMES[language],
    ]),
  ];
  const csv = rows.map(row => `${row.join(',')}\r\n`).join('');
  return new Blob(['\ufeff', csv], {type: 'text/csv'});
}
