import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IMPORT_OUTCOMES} from '@exhibition/rules/inviteeFile';
import Pills from '../../../../components/ui/Pills';
import StatusPill from '../../../../components/ui/StatusPill';
import Text from '../../../../components/ui/Text';
import useFormats from '../../../../hooks/useFormats';
import useErrorText from '../../../../hooks/useErrorText';
import Pager from '../../parts/Pager';
import Table from '../../parts/Table';

const PAGE = 50;

const TONES = {
  new: 'success',
  updated: 'info',
  unchanged: 'neutral',
  duplicate: 'warning',
  invalid: 'danger',
};

function Outcome({item}) {
  const {t} = useTranslation('console');
  const {problemText} = useErrorText();
  const {outcome, fields = {}, duplicateOf, revoked, unknownLanguage} = item;

  function cause([field, problem]) {
    if (field === 'row') {
      return t(`events.import.rowProblem.${problem.code}`);
    }
    return problem.code === 'not_allowed'
      ? t('events.import.unknownRole', {word: item.role})
      : `${t(`events.invitee.${field}`)}: ${problemText(problem)}`;
  }

  const notes = [
    ...Object.entries(fields).map(cause),
    duplicateOf && t('events.import.duplicateOf', {line: duplicateOf}),
    revoked && t('events.import.staysRevoked'),
    unknownLanguage &&
      t('events.import.unknownLanguage', {word: unknownLanguage}),
  ].filter(Boolean);

  return (
    <>
      <StatusPill
        label={t(`events.import.outcome.${outcome}`)}
        tone={TONES[outcome]}
      />
      {notes.map(note => (
        <Text
          key={note}
          variant="caption"
          color={outcome === 'invalid' ? 'danger' : 'muted'}>
          {note}
        </Text>
      ))}
    </>
  );
}

/** The rows of a file by outcome, a page at a time. `view` is an outcome or `all`. */
export default function ImportedRows({items, byOutcome, view, onView}) {
  const {t} = useTranslation('console');
  const {number} = useFormats();
  const rows = byOutcome[view] ?? items;
  // The place is tied to its list, so another list starts at the top.
  const [place, setPlace] = useState({});
  const skipped = place.rows === rows ? place.skipped : 0;
  const turn = by => () => setPlace({rows, skipped: skipped + by});
  const page = useMemo(
    () =>
      rows.slice(skipped, skipped + PAGE).map((item, id) => ({...item, id})),
    [rows, skipped],
  );

  const views = [
    'all',
    ...IMPORT_OUTCOMES.filter(outcome => byOutcome[outcome]),
  ].map(value => {
    const count = number((byOutcome[value] ?? items).length);
    return {value, label: `${t(`events.import.outcome.${value}`)} (${count})`};
  });

  const columns = [
    {key: 'line', title: t('events.import.line'), width: 56},
    {key: 'email', title: t('events.invitee.email'), flex: 3},
    {key: 'name', title: t('events.invitee.name'), flex: 2},
    {
      key: 'role',
      title: t('events.invitee.role'),
      flex: 1.3,
      render: ({role, fields}) =>
        !role || fields?.role?.code === 'not_allowed' || fields?.row
          ? ''
          : t(`events.role.${role}`),
    },
    {key: 'company', title: t('events.invitee.company'), flex: 2},
    {
      key: 'outcome',
      title: t('events.import.result'),
      flex: 3,
      render: item => <Outcome item={item} />,
    },
  ];

  return (
    <>
      <Pills
        scroll
        label={t('events.import.result')}
        options={views}
        value={byOutcome[view] ? view : 'all'}
        onChange={onView}
      />
      <Pager
        skipped={skipped}
        shown={page.length}
        total={rows.length}
        onPrevious={skipped > 0 ? turn(-PAGE) : undefined}
        onNext={skipped + PAGE < rows.length ? turn(PAGE) : undefined}
      />
      <Table label={t('events.import.rows')} columns={columns} rows={page} />
    </>
  );
}
